import { useStorage } from '@/src/shared/database/useStorage';
import { useServices } from '@/src/shared/services/useServices';
import type { BackupContext } from './BackupContext';

export function useBackupContext(): BackupContext {
  const { sqlite, fileSystem, clock } = useServices();
  return { sqlite, fileSystem, clock, storage: useStorage() };
}
