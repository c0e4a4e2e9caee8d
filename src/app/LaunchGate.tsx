import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { RecoveryDestination } from '@/src/screens/recovery/RecoveryOptions';
import { RecoveryScreen } from '@/src/screens/recovery/RecoveryScreen';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { PregnancyContext, usePregnancyQuery } from '@/src/shared/pregnancy/usePregnancy';
import { DEFAULT_SETTINGS } from '@/src/shared/settings/settings';
import { SettingsContext, useSettingsQuery } from '@/src/shared/settings/useSettings';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

/** Renders the navigator once the settings and the pregnancy are loaded, and the recovery screen after an error. */
export function LaunchGate(): ReactElement | null {
  const queryClient = useQueryClient();
  const { reportError } = useCrashReporter();
  const settingsQuery = useSettingsQuery();
  const pregnancyQuery = usePregnancyQuery();
  const [renderError, setRenderError] = useState<Error | null>(null);
  const [opensRestore, setOpensRestore] = useState(false);
  // A failed refetch keeps its data, and must not close a form.
  const loadError = [settingsQuery, pregnancyQuery].find((query) => query.isLoadingError)?.error ?? null;

  async function resumeApp(destination: RecoveryDestination): Promise<void> {
    setOpensRestore(destination === 'restore');
    await queryClient.resetQueries();
    setRenderError(null);
  }

  function handleRenderError(error: Error): void {
    reportError(error);
    setRenderError(error);
  }

  if (loadError || renderError) return <RecoveryScreen loadError={loadError} onResume={resumeApp} />;
  // The splash screen stays meanwhile.
  if (!settingsQuery.data || pregnancyQuery.data === undefined) return null;
  return (
    <ErrorBoundary onError={handleRenderError}>
      <SettingsContext value={{ ...DEFAULT_SETTINGS, ...settingsQuery.data }}>
        <PregnancyContext value={pregnancyQuery.data}>
          <RootNavigator
            hasPregnancy={pregnancyQuery.data !== null}
            opensRestore={opensRestore}
            onReady={() => setOpensRestore(false)}
          />
        </PregnancyContext>
      </SettingsContext>
    </ErrorBoundary>
  );
}
