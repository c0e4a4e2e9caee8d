import type { FormPhoto } from './diaryForm';
import type { DiaryPhoto } from './diaryRecords';
import { parseDraftContent, replaceDraftPhotos, type DraftRow } from './draftRecord';

/** The two kinds of record that name photo files. */
interface PhotoOwners {
  photos: DiaryPhoto[];
  drafts: DraftRow[];
}

/** Returns each referenced file once. */
export function listReferencedFileNames({ photos, drafts }: PhotoOwners): string[] {
  const draftPhotos = drafts.flatMap((draft) => parseDraftContent(draft).photos);
  return [...new Set([...photos, ...draftPhotos].map(({ fileName }) => fileName))];
}

/** Gives each photo the file name that `getFileName` returns, and leaves out one for which it returns none. */
export function mapPhotoFiles<Records extends PhotoOwners>(
  records: Records,
  getFileName: (photo: FormPhoto) => string | undefined,
): Records {
  function mapPhotos<Photo extends FormPhoto>(photos: Photo[]): Photo[] {
    return photos.flatMap((photo) => {
      const fileName = getFileName(photo);
      return fileName ? { ...photo, fileName } : [];
    });
  }
  const drafts = records.drafts.map((draft) =>
    replaceDraftPhotos(draft, mapPhotos(parseDraftContent(draft).photos)),
  );
  return { ...records, photos: mapPhotos(records.photos), drafts };
}
