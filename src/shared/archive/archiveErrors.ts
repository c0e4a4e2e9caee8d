import { ExpectedError } from '@/src/shared/errors/failureCause';

export type LimitName =
  | 'maxFileByteCount'
  | 'maxEntryCount'
  | 'maxPhotoByteCount'
  | 'maxTextByteCount'
  | 'maxContainerCount'
  | 'maxValueCount';

/** An intact ZIP file of a kind that the app does not read. */
type UnsupportedZip = 'zip64' | 'encrypted' | 'unknownCompression' | 'nested';

export type ArchiveErrorReason =
  LimitName | UnsupportedZip | 'unrecognized' | 'damaged' | 'otherBook' | 'missingPhoto' | 'newerVersion';

/** A file that restore rejects, or that export refuses to write because restore would reject it. */
export class ArchiveError extends ExpectedError {
  override name = 'ArchiveError';

  constructor(
    readonly reason: ArchiveErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** The picked directory did not receive a complete copy. */
export class CopyFailedError extends ExpectedError {
  override name = 'CopyFailedError';
}

export function isDamageError(error: unknown): boolean {
  return error instanceof ArchiveError && error.reason === 'damaged';
}
