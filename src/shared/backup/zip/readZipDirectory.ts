/** jszip loads only a whole archive and exposes no sizes, so the central directory is parsed here. */
import { ArchiveError } from '@/src/shared/backup/errors';
import { assertWithinLimit } from '@/src/shared/backup/limits';
import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { createDataView, sumByteCounts } from './bytes';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './zipLayout';

const MAX_COMMENT_LENGTH = 0xffff;

export interface ZipEntry {
  /** The name with forward slashes. It comes from the archive, so it is never used as a path. */
  name: string;
  /** The declared uncompressed size. */
  byteCount: number;
  compressedByteCount: number;
  isCompressed: boolean;
  crc32: number;
  localHeaderOffset: number;
  centralHeader: Uint8Array;
}

export function decodeEntryName(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replaceAll('\\', '/');
}

/** Returns exactly `length` bytes, or throws if the file ends before them. */
export function readExactBytes(handle: FileReadHandle, offset: number, length: number): Uint8Array {
  const bytes = handle.readBytes(offset, length);
  if (bytes.length < length) {
    throw new ArchiveError('damaged', `File ends within ${length} bytes of offset ${offset}`);
  }
  return bytes;
}

function readEndRecord(handle: FileReadHandle, fileByteCount: number): DataView {
  const tailLength = Math.min(fileByteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = readExactBytes(handle, fileByteCount - tailLength, tailLength);
  const tailView = createDataView(tail);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tailView.getUint32(offset, true) === END_RECORD.signature) {
      return createDataView(tail.subarray(offset));
    }
  }
  const head = createDataView(handle.readBytes(0, 4));
  const startsAsZip = head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
  throw new ArchiveError(startsAsZip ? 'damaged' : 'unrecognized', 'No end of central directory record');
}

function parseCentralHeader(bytes: Uint8Array): ZipEntry {
  const view = createDataView(bytes);
  if (bytes.length < CENTRAL_HEADER.length || view.getUint32(0, true) !== CENTRAL_HEADER.signature) {
    throw new ArchiveError('damaged', 'Invalid central directory header');
  }
  const nameEnd = CENTRAL_HEADER.length + view.getUint16(CENTRAL_HEADER.nameLength, true);
  const headerLength =
    nameEnd +
    view.getUint16(CENTRAL_HEADER.extraLength, true) +
    view.getUint16(CENTRAL_HEADER.commentLength, true);
  return {
    name: decodeEntryName(bytes.subarray(CENTRAL_HEADER.length, nameEnd)),
    byteCount: view.getUint32(CENTRAL_HEADER.size, true),
    compressedByteCount: view.getUint32(CENTRAL_HEADER.compressedSize, true),
    isCompressed: view.getUint16(CENTRAL_HEADER.method, true) !== 0,
    crc32: view.getUint32(CENTRAL_HEADER.crc32, true),
    localHeaderOffset: view.getUint32(CENTRAL_HEADER.localHeaderOffset, true),
    centralHeader: bytes.subarray(0, headerLength),
  };
}

/** Returns the archive's files by name, without its directories. Reads no entry's content. */
export function readZipDirectory(handle: FileReadHandle, fileByteCount: number): Map<string, ZipEntry> {
  assertWithinLimit('fileTooLarge', fileByteCount);
  const endRecord = readEndRecord(handle, fileByteCount);
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true);
  const directorySize = endRecord.getUint32(END_RECORD.directorySize, true);
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  assertWithinLimit('tooManyEntries', entryCount);
  if (directoryOffset + directorySize > fileByteCount) {
    throw new ArchiveError('damaged', `Central directory exceeds fileByteCount ${fileByteCount}`);
  }
  assertWithinLimit('textTooLarge', directorySize);

  const entries = new Map<string, ZipEntry>();
  let remainingBytes = readExactBytes(handle, directoryOffset, directorySize);
  for (let index = 0; index < entryCount; index++) {
    const entry = parseCentralHeader(remainingBytes);
    remainingBytes = remainingBytes.subarray(entry.centralHeader.length);
    if (entries.has(entry.name)) throw new ArchiveError('damaged', `Entry ${index} has a duplicate name`);
    if (entry.localHeaderOffset + entry.compressedByteCount > directoryOffset) {
      throw new ArchiveError('damaged', `Entry ${index} extends into the central directory`);
    }
    if (!entry.name.endsWith('/')) entries.set(entry.name, entry);
  }
  if (remainingBytes.length > 0) {
    throw new ArchiveError('damaged', `Central directory has more than ${entryCount} entries`);
  }
  assertWithinLimit('fileTooLarge', sumByteCounts([...entries.values()]));
  return entries;
}
