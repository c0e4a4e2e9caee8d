import type { AppServices } from '@/src/shared/services/AppServices';
import type { Clock } from '@/src/shared/services/Clock';
import type { SystemLocale } from '@/src/shared/services/SystemLocale';
import { createFakeCrashServices, type FakeCrashServices } from './fakeCrashServices';
import { createFakeDisk, type FakeDisk } from './FakeDisk';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import { createFakePhotoServices, type FakePhotoServices } from './fakePhotoServices';
import { FakeDatePicker, FakeTimePicker } from './fakePickers';
import { createFakeSqlite, type FakeSqlite } from './fakeSqlite';
import { createFakeToolServices, type FakeToolServices } from './fakeToolServices';
import { createFakeTransferServices, type FakeTransferServices } from './fakeTransferServices';
import { createFakeViewCapture } from './fakeViewCapture';
import { loadSqlJs } from './loadSqlJs';

export interface FakeClock extends Clock {
  /** Moves the clock to `instant`, from which it keeps running. */
  setNow(instant: Date): void;
}

export type FakeServices = AppServices &
  FakePhotoServices &
  FakeTransferServices &
  FakeToolServices &
  FakeCrashServices & { clock: FakeClock; disk: FakeDisk; fileSystem: FakeFileSystem; sqlite: FakeSqlite };

interface FakeServicesOptions {
  fontScale?: number;
  fileSystemOptions?: Parameters<typeof createFakeFileSystem>[1];
  sqliteOptions?: Parameters<typeof createFakeSqlite>[2];
}

function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    setNow(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}

/** Follows the locale of the browser or of Node. */
function createFakeLocale(): SystemLocale {
  const [language = 'en', regionCode = null] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return { getLanguageCodes: () => [language], getRegionCode: () => regionCode };
}

/** In-memory services for the preview and the tests. */
export async function createFakeServices(options: FakeServicesOptions = {}): Promise<FakeServices> {
  const disk = createFakeDisk();
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem(disk, { ...options.fileSystemOptions, clock });
  return {
    ...createFakePhotoServices(fileSystem),
    ...createFakeTransferServices(fileSystem),
    ...createFakeToolServices(),
    ...createFakeCrashServices(),
    disk,
    fileSystem,
    sqlite: createFakeSqlite(await loadSqlJs(), disk, options.sqliteOptions),
    clock,
    locale: createFakeLocale(),
    textSize: { getFontScale: () => options.fontScale ?? 1, subscribe: () => () => undefined },
    viewCapture: createFakeViewCapture(fileSystem),
    DatePicker: FakeDatePicker,
    TimePicker: FakeTimePicker,
  };
}
