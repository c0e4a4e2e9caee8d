import type { BackupContext } from '@/src/shared/backup/BackupContext';
import { useServices } from '@/src/shared/services/useServices';
import { useStorage } from './useStorage';

export function useBackupContext(): BackupContext {
  const { sqlite, fileSystem, clock } = useServices();
  return { sqlite, fileSystem, clock, storage: useStorage() };
}
