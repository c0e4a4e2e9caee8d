import type { AppServices } from '@/src/shared/services/AppServices';
import { createDeviceCrashServices } from './deviceCrashServices';
import { createDeviceFileSystem } from './deviceFileSystem';
import { devicePhotoServices } from './devicePhotoServices';
import { deviceSqlite } from './deviceSqlite';
import { deviceTextSize } from './deviceTextSize';
import { deviceTransferServices } from './deviceTransferServices';
import { SystemDatePicker, SystemTimePicker } from './systemPickers';

export function createDeviceServices(): AppServices {
  return {
    ...devicePhotoServices,
    ...deviceTransferServices,
    ...createDeviceCrashServices(),
    clock: { getNow: () => new Date() },
    textSize: deviceTextSize,
    sqlite: deviceSqlite,
    fileSystem: createDeviceFileSystem(),
    DatePicker: SystemDatePicker,
    TimePicker: SystemTimePicker,
  };
}
