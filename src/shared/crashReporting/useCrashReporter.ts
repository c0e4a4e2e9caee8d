import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { CrashReporter } from './CrashReporter';

export const CrashReporterContext = createContext<CrashReporter | null>(null);

export function useCrashReporter(): CrashReporter {
  return useRequiredContext(CrashReporterContext, 'CrashReporterContext');
}
