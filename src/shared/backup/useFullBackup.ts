import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { SystemUiError } from '@/src/shared/errors/SystemUiError';
import { useServices } from '@/src/shared/services/useServices';
import { useSaveSettings } from '@/src/shared/settings/useSettings';
import { showToast } from '@/src/shared/stores/toastStore';
import { useCancelableTask, type CancelableTask } from '@/src/shared/tasks/useCancelableTask';
import { saveFullBackup, shareNewFile } from './deliverArchive';
import { exportArchive } from './exportArchive';
import { deleteExportedFile, type ExportedFile } from './exportedFile';
import { useBackupContext } from './useBackupContext';

type BackupDestination = 'files' | 'share';

/** `result` is null if the directory picker was canceled. */
interface FullBackupTask extends CancelableTask<BackupDestination, ExportedFile | null> {
  /** Whether `result` is known to be saved. The share sheet cannot tell, so the user confirms it. */
  isConfirmed: boolean;
  confirmBackup: (file: ExportedFile) => void;
  /** Deletes a shared file that reached nowhere, and clears `result`. */
  discardBackup: (file: ExportedFile) => void;
}

export function useFullBackup(): FullBackupTask {
  const context = useBackupContext();
  const services = useServices();
  const { mutateAsync: saveSettings } = useSaveSettings();
  const [confirmedFile, setConfirmedFile] = useState<ExportedFile>();

  function confirmBackup(file: ExportedFile): void {
    setConfirmedFile(file);
    saveSettings({ lastBackupAt: file.exportedAt }).catch(() =>
      showToast(t`The backup is saved, but its date couldn’t be noted.`),
    );
  }

  const task = useCancelableTask(
    async (destination: BackupDestination, control) => {
      if (destination === 'share') {
        const file = await exportArchive(context, { type: 'fullBackup' }, control);
        await shareNewFile(services, 'fullBackup', file);
        return file;
      }
      const directory = await services.directoryPicker.pickDirectory().catch((error: unknown) => {
        throw new SystemUiError('directoryPicker', error);
      });
      if (!directory) return null;
      const file = await saveFullBackup(context, directory, control);
      confirmBackup(file);
      return file;
    },
    t`Canceled. No backup was made.`,
  );

  function discardBackup(file: ExportedFile): void {
    task.reset();
    void deleteExportedFile(context.fileSystem, file);
  }

  return { ...task, discardBackup, isConfirmed: task.result?.uri === confirmedFile?.uri, confirmBackup };
}
