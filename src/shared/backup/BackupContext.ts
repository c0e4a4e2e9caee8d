import type { AppStorage, StorageServices } from '@/src/shared/database/AppStorage';
import type { Clock } from '@/src/shared/services/Clock';

export interface BackupContext extends StorageServices {
  storage: AppStorage;
  clock: Clock;
}
