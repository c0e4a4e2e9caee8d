import { useState } from 'react';
import { saveFullBackup, shareArchive } from '@/src/shared/backup/deliverArchive';
import type { ExportedFile } from '@/src/shared/backup/exportArchive';
import { useServices } from '@/src/shared/services/AppServices';
import { showToast } from '@/src/shared/stores/toastStore';
import { useBackupContext } from './useBackupContext';
import { useCancelableTask, type CancelableTask } from './useCancelableTask';
import { useSaveSettings } from './useSettings';

type BackupDestination = 'files' | 'share';

/** `result` is null if the directory picker was canceled. */
interface FullBackupTask extends CancelableTask<BackupDestination, ExportedFile | null> {
  /** Whether `result` is known to be saved. The share sheet cannot tell, so she confirms it. */
  isConfirmed: boolean;
  confirmBackup: (file: ExportedFile) => void;
}

export function useEpubExport(): CancelableTask<void, ExportedFile> {
  const context = useBackupContext();
  const { shareSheet } = useServices();
  return useCancelableTask((_input: void, control) => shareArchive(context, shareSheet, 'epub', control));
}

export function useFullBackup(): FullBackupTask {
  const context = useBackupContext();
  const { shareSheet, directoryPicker } = useServices();
  const { mutateAsync: saveSettings } = useSaveSettings();
  const [confirmedFile, setConfirmedFile] = useState<ExportedFile>();

  function confirmBackup(file: ExportedFile): void {
    setConfirmedFile(file);
    saveSettings({ lastBackupAt: file.exportedAt }).catch(() =>
      showToast('The backup is saved, but its date couldn’t be noted.'),
    );
  }

  const task = useCancelableTask(async (destination: BackupDestination, control) => {
    if (destination === 'share') return shareArchive(context, shareSheet, 'fullBackup', control);
    const directory = await directoryPicker.pickDirectory();
    if (!directory) return null;
    const file = await saveFullBackup(context, directory, control);
    confirmBackup(file);
    return file;
  });

  return { ...task, isConfirmed: task.result?.uri === confirmedFile?.uri, confirmBackup };
}
