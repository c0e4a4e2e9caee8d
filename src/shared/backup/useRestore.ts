import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useReloadQueries } from '@/src/shared/database/useReloadQueries';
import { SystemUiError } from '@/src/shared/errors/SystemUiError';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import type { RecordChanges } from '@/src/shared/records/recordChanges';
import { useServices } from '@/src/shared/services/useServices';
import { useCancelableTask, type CancelableTask } from '@/src/shared/tasks/useCancelableTask';
import { checkPickedFile, type CheckedArchive } from './checkPickedFile';
import { restoreArchive } from './restoreArchive';
import type { RestoreChoice } from './restorePlan';
import { discardStagedArchive, type StagedArchive } from './stageArchive';
import { useBackupContext } from './useBackupContext';

interface RestoreInput {
  archive: StagedArchive;
  choice: RestoreChoice;
}

export interface RestoreResult {
  changes: RecordChanges;
  skippedPhotoCount: number;
}

interface RestoreTasks {
  /** Picks and checks a file. Its result is null if the picker was canceled. */
  check: CancelableTask<void, CheckedArchive | null>;
  /** Uses up the checked file, whatever the outcome. */
  restore: CancelableTask<RestoreInput, RestoreResult>;
}

export function useRestore(): RestoreTasks {
  const context = useBackupContext();
  const services = useServices();
  const reloadQueries = useReloadQueries();
  const { storage } = context;

  const canceledMessage = t`Canceled. Nothing on this phone has changed.`;

  const check = useCancelableTask(async (_input: void, control) => {
    const uri = await services.documentPicker.pickDocument().catch((error: unknown) => {
      throw new SystemUiError('documentPicker', error);
    });
    return uri === null ? null : checkPickedFile(context, uri, control);
  }, canceledMessage);

  const restore = useCancelableTask(async ({ archive, choice }: RestoreInput, control) => {
    check.reset();
    const changes = await restoreArchive(context, archive, choice, control);
    openPregnancy(null);
    await reloadQueries();
    return { changes, skippedPhotoCount: archive.damage?.skippedPhotoCount ?? 0 };
  }, canceledMessage);

  // Queued, so that it waits for a restore that is still running.
  useEffect(
    () => () => void storage.runOperation(() => discardStagedArchive(services)).catch(() => undefined),
    [storage, services],
  );

  return { check, restore };
}
