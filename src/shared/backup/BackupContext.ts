import type { Clock } from '@/src/shared/services/Clock';
import type { AppStorage, StorageServices } from '@/src/shared/storage/openStorage';

export interface BackupContext extends StorageServices {
  storage: AppStorage;
  clock: Clock;
}
