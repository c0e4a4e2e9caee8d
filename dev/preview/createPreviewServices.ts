import { createStore, del, entries, keys, set } from 'idb-keyval';
import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { seedScenario, getScenarioToday } from '@/dev/sampleData/seedScenario';
import { getLocalInstant } from '@/src/shared/dates/timeZone';
import type { AppServices } from '@/src/shared/services/AppServices';
import { createBlob } from './browserFiles';
import { createBrowserPhotoServices } from './browserPhotoServices';
import { createBrowserTransferServices } from './browserTransferServices';
import { createBrowserViewCapture } from './browserViewCapture';
import type { PreviewOptions } from './previewOptions';

/** Records the synchronous time of work that a phone does not do, which the benchmarks subtract. */
function measureFakeOverhead<Result>(operation: () => Result): Result {
  const start = performance.now();
  const result = operation();
  performance.measure('fake-overhead', { start });
  return result;
}

/** Returns fakes whose files and database are mirrored to IndexedDB, with one store for each scenario. */
async function loadPersistedServices({
  scenario,
  fontScale,
  persist,
}: PreviewOptions): Promise<FakeServices> {
  const store = createStore(`tenmoon-${scenario ?? 'setup'}`, 'files');
  const storedEntries = await entries<string, Uint8Array>(store);
  const isFileUri = (key: string): boolean => key.startsWith('file:');

  function mirrorFile(key: string, readBytes: () => Uint8Array | null): void {
    if (persist === 'off') return;
    measureFakeOverhead(() => {
      const bytes = readBytes();
      void (bytes ? set(key, bytes, store) : del(key, store));
    });
  }

  const services = await createFakeServices({
    fontScale,
    fileSystemOptions: {
      initialFiles: storedEntries.filter(([key]) => isFileUri(key)),
      onFileChange: (uri, bytes) => mirrorFile(uri, () => bytes),
    },
    sqliteOptions: {
      initialDatabases: Object.fromEntries(storedEntries.filter(([key]) => !isFileUri(key))),
      onChange(name) {
        const { sqlite } = services;
        mirrorFile(name, () => (sqlite.listDatabases().includes(name) ? sqlite.exportDatabase(name) : null));
      },
    },
  });
  if (scenario && storedEntries.length === 0) {
    await seedScenario(services, scenario);
    // A read finishes only after the earlier writes, so a reload at once finds the whole scenario.
    await keys(store);
  }
  return services;
}

function injectDiskFault({ disk }: FakeServices, { fault }: PreviewOptions): void {
  if (fault === 'disk-full') disk.availableByteCount = 0;
  disk.beforeOperation = ({ description }) => {
    if (fault === 'database-error' && description.startsWith('openDatabase')) {
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
    }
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
  const today = options.today ?? (options.scenario && getScenarioToday(options.scenario));
  if (today) services.clock.setNow(getLocalInstant(today, '12:00', services.clock.getTimeZone()));
  injectDiskFault(services, options);
  // The browser console and the end-to-end tests inspect the fakes and inject faults through this global.
  Object.assign(window, { fakeServices: services });
  return {
    ...services,
    ...createBrowserPhotoServices(services, options),
    ...createBrowserTransferServices(services),
    viewCapture: createBrowserViewCapture(services.fileSystem),
    fileSystem: { ...services.fileSystem, getImageSourceUri: createImageUriResolver(services) },
  };
}
