import { useEffect } from 'react';
import { useCrashReporter } from '@/src/shared/crashReporting/useCrashReporter';
import { useStorage } from '@/src/shared/database/useStorage';
import { deleteUnreferencedPhotos } from '@/src/shared/diary/photoFiles';
import { useServices } from '@/src/shared/services/useServices';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';

/** The photo cleanup lists every photo, so it waits until the first screen is painted. */
const PHOTO_CLEANUP_DELAY_MS = 500;

export function useLaunchCleanup(): void {
  const services = useServices();
  const storage = useStorage();
  const { reportUnexpectedError } = useCrashReporter();

  useEffect(() => {
    storage
      .runOperation(() => deleteTemporaryFiles(services))
      .then((errors) => errors.forEach(reportUnexpectedError), reportUnexpectedError);
    const timeout = setTimeout(() => {
      storage
        .runOperation((database) => deleteUnreferencedPhotos(database, services.fileSystem))
        .catch(reportUnexpectedError);
    }, PHOTO_CLEANUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [reportUnexpectedError, services, storage]);
}
