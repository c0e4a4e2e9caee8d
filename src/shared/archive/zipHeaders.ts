import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { ArchiveError } from './archiveErrors';
import { createDataView } from './bytes';
import { CENTRAL_HEADER, LOCAL_HEADER } from './zipLayout';

const NAME_DECODER = new TextDecoder();

export interface ZipEntry {
  /** The name with forward slashes. It comes from the archive, so it is never used as a path. */
  name: string;
  flags: number;
  method: number;
  crc32: number;
  /** The declared uncompressed size. */
  byteCount: number;
  compressedByteCount: number;
  localHeaderOffset: number;
}

interface ParsedHeader {
  entry: ZipEntry;
  /** The size of the header with its variable fields. */
  length: number;
}

/** Returns exactly `length` bytes, or throws if the file ends before them. */
export function readExactBytes(handle: FileReadHandle, offset: number, length: number): Uint8Array {
  const bytes = handle.readBytes(offset, length);
  if (bytes.length < length) {
    throw new ArchiveError('damaged', `File ends within ${length} bytes of offset ${offset}`);
  }
  return bytes;
}

/** Parses the fields that both kinds of header have. `bytes` starts at the header. */
function parseHeader(
  bytes: Uint8Array,
  layout: typeof LOCAL_HEADER,
  localHeaderOffset: number,
): ParsedHeader {
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== layout.signature)
    throw new ArchiveError('damaged', 'Invalid header signature');
  const nameEnd = layout.length + view.getUint16(layout.nameLength, true);
  const entry = {
    name: NAME_DECODER.decode(bytes.subarray(layout.length, nameEnd)).replaceAll('\\', '/'),
    flags: view.getUint16(layout.flags, true),
    method: view.getUint16(layout.method, true),
    crc32: view.getUint32(layout.crc32, true),
    byteCount: view.getUint32(layout.size, true),
    compressedByteCount: view.getUint32(layout.compressedSize, true),
    localHeaderOffset,
  };
  return { entry, length: nameEnd + view.getUint16(layout.extraLength, true) };
}

export function parseCentralHeader(bytes: Uint8Array): ParsedHeader {
  if (bytes.length < CENTRAL_HEADER.length) throw new ArchiveError('damaged', 'Truncated central header');
  const view = createDataView(bytes);
  const { entry, length } = parseHeader(
    bytes,
    CENTRAL_HEADER,
    view.getUint32(CENTRAL_HEADER.localHeaderOffset, true),
  );
  return { entry, length: length + view.getUint16(CENTRAL_HEADER.commentLength, true) };
}

export function readLocalHeader(handle: FileReadHandle, offset: number): ParsedHeader {
  const fixedPart = createDataView(readExactBytes(handle, offset, LOCAL_HEADER.length));
  const nameEnd = LOCAL_HEADER.length + fixedPart.getUint16(LOCAL_HEADER.nameLength, true);
  return parseHeader(readExactBytes(handle, offset, nameEnd), LOCAL_HEADER, offset);
}

/** Returns a header of `layout` for `entry`, at offset 0 and with an empty name. */
export function buildHeader(layout: typeof LOCAL_HEADER, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(layout.length);
  const view = createDataView(bytes);
  view.setUint32(0, layout.signature, true);
  view.setUint16(layout.method, entry.method, true);
  view.setUint32(layout.compressedSize, entry.compressedByteCount, true);
  view.setUint32(layout.size, entry.byteCount, true);
  return bytes;
}
