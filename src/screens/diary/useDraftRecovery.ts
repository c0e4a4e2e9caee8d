import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { useStorage } from '@/src/shared/database/useStorage';
import { planRecovery } from '@/src/shared/diary/planRecovery';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';

/** At launch, returns to what a kill interrupted: a picked photo at once, and an import or a draft through a toast. */
export function useDraftRecovery(): void {
  const services = useServices();
  const { reportError } = useCrashReporter();
  const storage = useStorage();
  const navigation = useRootNavigation();
  const pregnancyId = usePregnancy().id;

  useEffect(() => {
    async function runRecovery(): Promise<void> {
      const plan = await planRecovery(services, storage, pregnancyId);
      switch (plan?.type) {
        case 'openPregnancy':
          // The navigator remounts, and this effect runs again.
          return openPregnancy(plan.pregnancyId);
        case 'addPhotos':
          return navigation.navigate('DiaryEditor', plan.editorParams);
        case 'offerImport':
          return showToast(
            t`Adding photos was interrupted. Choose them again, and those already added are skipped.`,
            {
              action: { label: t`Continue`, onPress: () => navigation.navigate('ImportByDate') },
            },
          );
        case 'offerDraft':
          return showToast(t`You have an unsaved diary entry.`, {
            action: {
              label: t`Continue`,
              onPress: () => navigation.navigate('DiaryEditor', { entryId: plan.draftId }),
            },
          });
      }
    }
    runRecovery().catch(reportError);
  }, [navigation, pregnancyId, reportError, services, storage]);
}
