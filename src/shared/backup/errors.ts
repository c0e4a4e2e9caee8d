export type ExceededLimit = 'fileTooLarge' | 'tooManyEntries' | 'photoTooLarge' | 'textTooLarge';

export type ArchiveErrorReason =
  ExceededLimit | 'unrecognized' | 'damaged' | 'otherBook' | 'missingPhoto' | 'newerVersion';

/** A file that restore rejects, or that export refuses to write because restore would reject it. */
export class ArchiveError extends Error {
  override name = 'ArchiveError';

  constructor(
    readonly reason: ArchiveErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export class InsufficientSpaceError extends Error {
  override name = 'InsufficientSpaceError';

  constructor(readonly missingByteCount: number) {
    super(`${missingByteCount} more bytes of free space are required`);
  }
}

export class TaskCanceledError extends Error {
  override name = 'TaskCanceledError';
}

/** The picked directory did not receive a complete copy. */
export class CopyFailedError extends Error {
  override name = 'CopyFailedError';
}
