import { ArchiveError, type LimitName } from './archiveErrors';

/** Export and restore share these maximums. */
export const ARCHIVE_LIMITS: Record<LimitName, number> = {
  maxFileByteCount: 2e9,
  maxEntryCount: 20_000,
  maxPhotoByteCount: 20e6,
  maxTextByteCount: 64e6,
  /** JSON objects and arrays, or XML tags, in one entry. Parsing needs far more memory for each than its bytes. */
  maxContainerCount: 100_000,
  maxValueCount: 400_000,
};

export function assertWithinLimit(limit: LimitName, value: number): void {
  if (value > ARCHIVE_LIMITS[limit]) {
    throw new ArchiveError(limit, `${value} exceeds ${limit} ${ARCHIVE_LIMITS[limit]}`);
  }
}
