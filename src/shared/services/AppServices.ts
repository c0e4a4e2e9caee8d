import type { ComponentType } from 'react';
import type { Clock } from './Clock';
import type { CrashServices } from './crashServices';
import type { DatePickerProps, TimePickerProps } from './DateTimePicker';
import type { FileSystem } from './FileSystem';
import type { PhotoServices } from './photoServices';
import type { Sqlite } from './Sqlite';
import type { SystemLocale } from './SystemLocale';
import type { TextSize } from './TextSize';
import type { ToolServices } from './toolServices';
import type { TransferServices } from './transferServices';
import type { ViewCapture } from './ViewCapture';

/** Everything that the app needs from the phone and that a browser or Jest cannot supply. */
export interface AppServices extends PhotoServices, TransferServices, ToolServices, CrashServices {
  clock: Clock;
  locale: SystemLocale;
  textSize: TextSize;
  sqlite: Sqlite;
  fileSystem: FileSystem;
  viewCapture: ViewCapture;
  /** A picker is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
