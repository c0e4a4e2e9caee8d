import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { RecoveryDestination } from '@/src/screens/recovery/RecoveryOptions';
import { RecoveryScreen } from '@/src/screens/recovery/RecoveryScreen';
import { BabiesContext, useBabiesQuery } from '@/src/shared/babies/useBabies';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { findCurrentPregnancy, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { openPregnancy, useOpenedPregnancyId } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { PregnancyContext, usePregnancies, type OpenPregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { DEFAULT_SETTINGS, type Settings } from '@/src/shared/settings/settings';
import { SettingsContext, useSettingsQuery } from '@/src/shared/settings/useSettings';
import { BackgroundTasks } from './BackgroundTasks';
import { ErrorBoundary } from './ErrorBoundary';
import { LanguageProvider } from './LanguageProvider';
import { RootNavigator } from './RootNavigator';

function findOpenPregnancy(
  pregnancies: Pregnancy[],
  openedId: string | null,
  settings: Settings,
): OpenPregnancy | null {
  const current = findCurrentPregnancy(pregnancies);
  const pregnancy = pregnancies.find(({ id }) => id === openedId) ?? current;
  if (!pregnancy) return null;
  return {
    ...pregnancy,
    isEarlier: pregnancy !== current,
    isRevealed: settings.revealedPregnancyIds.includes(pregnancy.id),
  };
}

/** Renders the navigator once the settings and the pregnancies are loaded, and the recovery screen after an error. */
export function LaunchGate(): ReactElement | null {
  const queryClient = useQueryClient();
  const { reportError } = useCrashReporter();
  const settingsQuery = useSettingsQuery();
  const pregnanciesQuery = usePregnancies();
  const babiesQuery = useBabiesQuery();
  const openedId = useOpenedPregnancyId();
  const [renderError, setRenderError] = useState<Error | null>(null);
  const [destination, setDestination] = useState<RecoveryDestination>('home');
  // A failed refetch keeps its data, and must not close a form.
  const loadError =
    [settingsQuery, pregnanciesQuery, babiesQuery].find((query) => query.isLoadingError)?.error ?? null;

  async function resumeApp(nextDestination: RecoveryDestination): Promise<void> {
    setDestination(nextDestination);
    openPregnancy(null);
    await queryClient.resetQueries();
    setRenderError(null);
  }

  function handleRenderError(error: Error): void {
    reportError(error);
    setRenderError(error);
  }

  if (loadError || renderError) return <RecoveryScreen loadError={loadError} onResume={resumeApp} />;
  // The splash screen stays meanwhile.
  if (!settingsQuery.data || !pregnanciesQuery.data || !babiesQuery.data) return null;
  const settings = { ...DEFAULT_SETTINGS, ...settingsQuery.data };
  const pregnancy = findOpenPregnancy(pregnanciesQuery.data, openedId, settings);

  return (
    <ErrorBoundary onError={handleRenderError}>
      <SettingsContext value={settings}>
        <PregnancyContext value={pregnancy}>
          <BabiesContext value={babiesQuery.data}>
            <LanguageProvider>
              <RootNavigator destination={destination} onReady={() => setDestination('home')} />
              <BackgroundTasks />
            </LanguageProvider>
          </BabiesContext>
        </PregnancyContext>
      </SettingsContext>
    </ErrorBoundary>
  );
}
