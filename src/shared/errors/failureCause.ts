/** An error that is no defect of the app, so it is explained to the user and never reported as a crash. */
export class ExpectedError extends Error {}

export class InsufficientSpaceError extends ExpectedError {
  override name = 'InsufficientSpaceError';

  constructor(readonly missingByteCount: number) {
    super(`${missingByteCount} more bytes of free space are required`);
  }
}

export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
}

export type FailureCause = 'diskFull' | 'damagedDatabase' | 'unknown';

/** The native modules pass on SQLite's and the operating system's error text, and no code for either cause. */
const DISK_FULL_PATTERN = /ENOSPC|No space left on device|database or disk is full/i;
const DAMAGED_DATABASE_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/i;

export function getFailureCause(error: unknown): FailureCause {
  if (error instanceof InsufficientSpaceError || DISK_FULL_PATTERN.test(String(error))) return 'diskFull';
  const isDamaged = error instanceof DamagedDatabaseError || DAMAGED_DATABASE_PATTERN.test(String(error));
  return isDamaged ? 'damagedDatabase' : 'unknown';
}

export function isExpectedError(error: unknown): boolean {
  return error instanceof ExpectedError || getFailureCause(error) === 'diskFull';
}
