import type { AppServices } from '@/src/shared/services/AppServices';
import { deviceClock } from './deviceClock';
import { createDeviceCrashServices } from './deviceCrashServices';
import { createDeviceFileSystem } from './deviceFileSystem';
import { deviceLocale } from './deviceLocale';
import { createDevicePhotoServices } from './devicePhotoServices';
import { deviceSqlite } from './deviceSqlite';
import { deviceTextSize } from './deviceTextSize';
import { deviceToolServices } from './deviceToolServices';
import { deviceTransferServices } from './deviceTransferServices';
import { createDeviceViewCapture } from './deviceViewCapture';
import { SystemDatePicker, SystemTimePicker } from './systemPickers';

export function createDeviceServices(): AppServices {
  const fileSystem = createDeviceFileSystem();
  return {
    ...createDevicePhotoServices(fileSystem),
    ...deviceTransferServices,
    ...deviceToolServices,
    ...createDeviceCrashServices(),
    clock: deviceClock,
    locale: deviceLocale,
    textSize: deviceTextSize,
    sqlite: deviceSqlite,
    fileSystem,
    viewCapture: createDeviceViewCapture(fileSystem),
    DatePicker: SystemDatePicker,
    TimePicker: SystemTimePicker,
  };
}
