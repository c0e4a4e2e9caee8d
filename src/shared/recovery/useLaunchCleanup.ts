import { useEffect } from 'react';
import { useCrashReporter } from '@/src/shared/hooks/useCrashReporter';
import { useStorage } from '@/src/shared/hooks/useStorage';
import { useServices } from '@/src/shared/services/useServices';
import { deleteUnreferencedPhotos } from '@/src/shared/storage/photoFiles';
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
