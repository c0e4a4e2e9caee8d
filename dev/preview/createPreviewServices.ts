import { createStore, del, entries, get, set } from 'idb-keyval';
import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { createDiskFullError } from '@/dev/fakes/FakeDisk';
import { SAMPLE_TODAY } from '@/dev/sampleData/sampleDates';
import { seedScenario } from '@/dev/sampleData/seedScenario';
import { getLocalInstant } from '@/src/shared/domain/calendarDate';
import type { AppServices } from '@/src/shared/services/AppServices';
import { DATABASE_NAME } from '@/src/shared/storage/openStorage';
import { createBlob } from './browserFiles';
import { createBrowserPhotoServices } from './browserPhotoServices';
import { createBrowserTransferServices } from './browserTransferServices';
import type { PreviewOptions } from './previewOptions';

/** Records the synchronous time of work that a phone does not do, which the benchmarks subtract. */
function measureFakeOverhead<Result>(operation: () => Result): Result {
  const start = performance.now();
  const result = operation();
  performance.measure('fake-overhead', { start });
  return result;
}

/** Returns fakes whose files and database are mirrored to IndexedDB, with one store for each scenario. */
async function loadPersistedServices({ scenario, fontScale }: PreviewOptions): Promise<FakeServices> {
  const store = createStore(`tenmoon-${scenario ?? 'setup'}`, 'files');
  const databaseBytes = await get<Uint8Array>(DATABASE_NAME, store);
  const services = await createFakeServices({
    fontScale,
    fileSystemOptions: {
      initialFiles: (await entries<string, Uint8Array>(store)).filter(([key]) => key !== DATABASE_NAME),
      onFileChange: (uri, bytes) =>
        void measureFakeOverhead(() => (bytes ? set(uri, bytes, store) : del(uri, store))),
    },
    sqliteOptions: {
      initialDatabases: databaseBytes && { [DATABASE_NAME]: databaseBytes },
      onCommit(name) {
        if (name !== DATABASE_NAME) return;
        void measureFakeOverhead(() => set(name, services.sqlite.exportDatabase(name), store));
      },
    },
  });
  if (scenario && !databaseBytes) await seedScenario(services, scenario);
  return services;
}

function injectDiskFault({ disk }: FakeServices, { fault }: PreviewOptions): void {
  if (fault === 'disk-full') disk.availableByteCount = 0;
  disk.beforeOperation = ({ description }) => {
    if (fault === 'database-error' && description.startsWith('openDatabase')) {
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
    }
    if (fault === 'disk-full' && description.startsWith('moveFile')) throw createDiskFullError();
  };
}

function createImageUriResolver({ fileSystem }: FakeServices): (uri: string) => string {
  const objectUrls = new Map<string, string>();
  return (uri) => {
    const bytes = fileSystem.files.get(uri) ?? new Uint8Array();
    const objectUrl =
      objectUrls.get(uri) ?? measureFakeOverhead(() => URL.createObjectURL(createBlob(bytes, 'image/jpeg')));
    objectUrls.set(uri, objectUrl);
    return objectUrl;
  };
}

export async function createPreviewServices(options: PreviewOptions): Promise<AppServices> {
  const services = await loadPersistedServices(options);
  const today = options.today ?? (options.scenario && SAMPLE_TODAY);
  if (today) services.clock.setNow(getLocalInstant(today, '12:00'));
  injectDiskFault(services, options);
  // The browser console and the end-to-end tests inspect the fakes and inject faults through this global.
  Object.assign(window, { fakeServices: services });
  return {
    ...services,
    ...createBrowserPhotoServices(services, options),
    ...createBrowserTransferServices(services),
    fileSystem: { ...services.fileSystem, getImageSourceUri: createImageUriResolver(services) },
  };
}
