import type { AppStorage } from '@/src/shared/database/AppStorage';
import { importPhoto, moveImageToPhotos, UnreadableImageError } from '@/src/shared/diary/importPhoto';
import type { AppServices } from '@/src/shared/services/AppServices';
import { reportProgress, type TaskControl } from '@/src/shared/tasks/taskControl';
import type { ImportDay } from './importCandidates';
import { appendPhotoToDay } from './importRepository';

export type PhotoOutcome = 'added' | 'unreadable';

interface ImportContext extends Pick<AppServices, 'clock' | 'fileSystem' | 'photoResizer'> {
  storage: AppStorage;
  pregnancyId: string;
}

async function importDayPhoto(
  context: ImportContext,
  { date, kind }: ImportDay,
  uri: string,
): Promise<PhotoOutcome> {
  const { clock, fileSystem, storage, pregnancyId } = context;
  try {
    await importPhoto(context, uri, (image) =>
      storage.runOperation(async (database) => {
        const photo = await moveImageToPhotos(fileSystem, image, kind);
        await appendPhotoToDay(database, { pregnancyId, date }, photo, clock.getNow());
      }),
    );
    return 'added';
  } catch (error) {
    if (error instanceof UnreadableImageError) return 'unreadable';
    throw error;
  }
}

/**
 * Decodes, commits and releases one photo at a time, so memory does not grow with their number, and a cancel, an
 * error or a kill keeps every earlier one. Any error but an unreadable photo stops it.
 */
export async function importDays(
  context: ImportContext,
  days: ImportDay[],
  control: TaskControl,
  onPhotoDone: (uri: string, outcome: PhotoOutcome) => void,
): Promise<void> {
  const queue = days.flatMap((day) => day.uris.map((uri) => ({ day, uri })));
  for (const [index, { day, uri }] of queue.entries()) {
    reportProgress(control, index / queue.length);
    onPhotoDone(uri, await importDayPhoto(context, day, uri));
  }
}
