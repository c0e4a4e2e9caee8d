import type { ReactElement, ReactNode } from 'react';
import { LaunchScreen } from '@/src/screens/LaunchScreen';
import { DEFAULT_SETTINGS } from '@/src/shared/domain/settings';
import { SettingsContext, useSettingsQuery } from '@/src/shared/hooks/useSettings';

interface SettingsProviderProps {
  children: ReactNode;
}

export function SettingsProvider({ children }: SettingsProviderProps): ReactElement {
  const { data: storedSettings, error, refetch } = useSettingsQuery();
  if (!storedSettings) return <LaunchScreen error={error} onRetry={() => void refetch()} />;
  return <SettingsContext value={{ ...DEFAULT_SETTINGS, ...storedSettings }}>{children}</SettingsContext>;
}
