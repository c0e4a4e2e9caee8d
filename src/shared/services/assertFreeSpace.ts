import { InsufficientSpaceError } from '@/src/shared/errors/failureCause';
import type { FileSystem } from './FileSystem';

/** Left free for the database journal and the operating system. */
const RESERVED_BYTE_COUNT = 10e6;

/**
 * Throws if the disk has no room for `byteCount`. Call it after a failed write, to find the cause, and never before
 * one: iOS leaves out the space that it can purge, so a write can succeed although this throws.
 */
export function assertFreeSpace(fileSystem: FileSystem, byteCount: number): void {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - fileSystem.getAvailableByteCount();
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}
