import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { ArchiveError, isDamageError } from './archiveErrors';
import { createDataView, sumByteCounts } from './bytes';
import { ARCHIVE_LIMITS, assertWithinLimit } from './limits';
import { parseCentralHeader, readExactBytes, readLocalHeader, type ZipEntry } from './zipHeaders';
import { END_RECORD, FLAGS, LOCAL_HEADER, ZIP64_LOCATOR } from './zipLayout';

/** jszip loads only a whole archive and exposes no sizes, so the central directory is parsed here. */

const MAX_COMMENT_LENGTH = 0xffff;
/** A ZIP64 archive writes this in place of a size or an offset, and the real value elsewhere. */
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipDirectory {
  /** The archive's files by name, without its directories. */
  entries: Map<string, ZipEntry>;
  /** The central directory is missing or invalid, so `entries` holds only what a scan of the file has found. */
  isDamaged: boolean;
}

function readEndRecord(handle: FileReadHandle, fileByteCount: number): { view: DataView; isZip64: boolean } {
  const tailLength = Math.min(fileByteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = readExactBytes(handle, fileByteCount - tailLength, tailLength);
  const tailView = createDataView(tail);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tailView.getUint32(offset, true) !== END_RECORD.signature) continue;
    const locatorOffset = offset - ZIP64_LOCATOR.length;
    const isZip64 = locatorOffset >= 0 && tailView.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature;
    return { view: createDataView(tail.subarray(offset)), isZip64 };
  }
  const head = createDataView(handle.readBytes(0, 4));
  const startsAsZip = head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
  throw new ArchiveError(startsAsZip ? 'damaged' : 'unrecognized', 'No end of central directory record');
}

function readCentralDirectory(handle: FileReadHandle, fileByteCount: number): ZipEntry[] {
  const { view, isZip64 } = readEndRecord(handle, fileByteCount);
  const entryCount = view.getUint16(END_RECORD.entryCount, true);
  const directorySize = view.getUint32(END_RECORD.directorySize, true);
  const directoryOffset = view.getUint32(END_RECORD.directoryOffset, true);
  if (isZip64 && directoryOffset === ZIP64_PLACEHOLDER) throw new ArchiveError('zip64', 'ZIP64 end record');
  assertWithinLimit('maxEntryCount', entryCount);
  if (directoryOffset + directorySize > fileByteCount) {
    throw new ArchiveError('damaged', `Central directory exceeds fileByteCount ${fileByteCount}`);
  }
  assertWithinLimit('maxTextByteCount', directorySize);

  const entries: ZipEntry[] = [];
  let remainingBytes = readExactBytes(handle, directoryOffset, directorySize);
  while (entries.length < entryCount) {
    const { entry, length } = parseCentralHeader(remainingBytes);
    if ([entry.byteCount, entry.compressedByteCount, entry.localHeaderOffset].includes(ZIP64_PLACEHOLDER)) {
      throw new ArchiveError('zip64', `Entry ${entries.length} has ZIP64 fields`);
    }
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(length);
  }
  if (remainingBytes.length > 0) {
    throw new ArchiveError('damaged', `Central directory has more than ${entryCount} entries`);
  }
  if (new Set(entries.map(({ name }) => name)).size < entryCount) {
    throw new ArchiveError('damaged', 'Two entries have one name');
  }
  return entries;
}

/** Returns the entries from the start of the file up to the first invalid header, as an interrupted copy leaves them. */
function scanLocalHeaders(handle: FileReadHandle): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  try {
    while (entries.length < ARCHIVE_LIMITS.maxEntryCount) {
      const { entry, length } = readLocalHeader(handle, offset);
      // Such a header has no sizes, so the next one cannot be found.
      if (entry.flags & FLAGS.dataDescriptor) break;
      entries.push(entry);
      offset += length + entry.compressedByteCount;
    }
  } catch (error) {
    if (!isDamageError(error)) throw error;
  }
  return entries;
}

function indexFiles(entries: ZipEntry[]): Map<string, ZipEntry> {
  const files = entries.filter(({ name }) => !name.endsWith('/'));
  assertWithinLimit('maxFileByteCount', sumByteCounts(files));
  return new Map(files.map((entry) => [entry.name, entry]));
}

/** Reads no entry's content. */
export function readZipDirectory(handle: FileReadHandle, fileByteCount: number): ZipDirectory {
  assertWithinLimit('maxFileByteCount', fileByteCount);
  try {
    return { entries: indexFiles(readCentralDirectory(handle, fileByteCount)), isDamaged: false };
  } catch (error) {
    if (!isDamageError(error)) throw error;
    return { entries: indexFiles(scanLocalHeaders(handle)), isDamaged: true };
  }
}
