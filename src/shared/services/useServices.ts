import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { AppServices } from './AppServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
