import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { useStorage } from '@/src/shared/database/useStorage';
import { selectDrafts } from '@/src/shared/diary/diaryDraftRepository';
import { clearPhotoCache, findInterruptedPhotoUris } from '@/src/shared/diary/photoCache';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { showToast } from '@/src/shared/stores/toastStore';

/** At launch, opens the editor for photos that a kill interrupted, or else offers the latest draft in a toast. */
export function useDraftRecovery(): void {
  const { fileSystem, photoPicker } = useServices();
  const { reportError } = useCrashReporter();
  const storage = useStorage();
  const navigation = useRootNavigation();
  const pregnancyId = usePregnancy().id;

  useEffect(() => {
    async function recoverDraft(): Promise<void> {
      const recoveredUris = await findInterruptedPhotoUris(fileSystem, photoPicker);
      const entryId = (await storage.runOperation((database) => selectDrafts(database, pregnancyId)))[0]?.id;
      if (recoveredUris.length > 0) return navigation.navigate('DiaryEditor', { entryId, recoveredUris });
      clearPhotoCache(fileSystem);
      if (entryId === undefined) return;
      showToast(t`You have an unsaved diary entry.`, {
        action: { label: t`Continue`, onPress: () => navigation.navigate('DiaryEditor', { entryId }) },
      });
    }
    recoverDraft().catch(reportError);
  }, [fileSystem, navigation, photoPicker, pregnancyId, reportError, storage]);
}
