import JSZip from 'jszip';
import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { ArchiveError } from './archiveErrors';
import { concatenateBytes } from './bytes';
import { calculateCrc32InChunks } from './crc32';
import { assertWithinLimit } from './limits';
import { checkInChunks, type StructureCheck } from './structureCheck';
import { buildHeader, readExactBytes, readLocalHeader, type ZipEntry } from './zipHeaders';
import { buildEndRecord, CENTRAL_HEADER, FLAGS, LOCAL_HEADER, METHODS } from './zipLayout';

declare module 'jszip' {
  /** jszip documents this method, but its type definitions omit it. */
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** jszip inflates only an archive, so this wraps the compressed `data` of `entry` in one. */
function createSingleEntryZip(entry: ZipEntry, data: Uint8Array): Uint8Array {
  return concatenateBytes([
    buildHeader(LOCAL_HEADER, entry),
    data,
    buildHeader(CENTRAL_HEADER, entry),
    buildEndRecord(1, LOCAL_HEADER.length + data.length, CENTRAL_HEADER.length),
  ]);
}

/** Streams the content, because jszip would inflate past a false declared size or an exceeded limit. */
async function inflateEntry(
  entry: ZipEntry,
  data: Uint8Array,
  checkChunk?: StructureCheck,
): Promise<Uint8Array> {
  const [file] = Object.values((await JSZip.loadAsync(createSingleEntryZip(entry, data))).files);
  if (!file) throw new Error('The wrapping archive holds no file');
  const stream = file.internalStream('uint8array');
  const bytes = new Uint8Array(entry.byteCount);
  let byteCount = 0;
  let isRejected = false;

  return new Promise((resolve, reject) => {
    const rejectAsDamaged = (error: Error): void => reject(new ArchiveError('damaged', String(error)));
    stream.on('data', (chunk) => {
      // A paused stream still emits the rest of its current block.
      if (isRejected) return;
      try {
        if (byteCount + chunk.length > bytes.length) {
          throw new ArchiveError('damaged', `Content exceeds byteCount ${bytes.length}`);
        }
        checkChunk?.(chunk);
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
      } catch (error) {
        isRejected = true;
        stream.pause();
        reject(error instanceof Error ? error : new Error(String(error)));
      }
    });
    stream.on('error', rejectAsDamaged);
    stream.on('end', () => resolve(bytes.subarray(0, byteCount))).resume();
  });
}

/** No checksum covers a header, so its two copies check each other. Returns the offset of the entry's data. */
function checkLocalHeader(handle: FileReadHandle, entry: ZipEntry): number {
  const { entry: localEntry, length } = readLocalHeader(handle, entry.localHeaderOffset);
  if (localEntry.name !== entry.name || localEntry.method !== entry.method) {
    throw new ArchiveError(
      'damaged',
      `Local and central headers differ at offset ${entry.localHeaderOffset}`,
    );
  }
  if (localEntry.flags & entry.flags & FLAGS.encrypted)
    throw new ArchiveError('encrypted', 'Entry is encrypted');
  if (!Object.values(METHODS).includes(entry.method)) {
    throw new ArchiveError('unknownCompression', `Compression method ${entry.method} is not supported`);
  }
  return entry.localHeaderOffset + length;
}

/** Returns the content of `entry` after checking its size and CRC. Only this entry is held in memory. */
export async function readZipEntry(
  handle: FileReadHandle,
  entry: ZipEntry,
  checkChunk?: StructureCheck,
): Promise<Uint8Array> {
  assertWithinLimit('maxTextByteCount', Math.max(entry.byteCount, entry.compressedByteCount));
  const data = readExactBytes(handle, checkLocalHeader(handle, entry), entry.compressedByteCount);
  // Uncompressed data is already the content. jszip would loop over each byte, at three times the CRC's cost.
  if (entry.method === METHODS.store && checkChunk) await checkInChunks(data, checkChunk);
  const bytes = entry.method === METHODS.store ? data : await inflateEntry(entry, data, checkChunk);
  if (bytes.length !== entry.byteCount || (await calculateCrc32InChunks(bytes)) !== entry.crc32) {
    throw new ArchiveError('damaged', `Size or CRC mismatch at offset ${entry.localHeaderOffset}`);
  }
  return bytes;
}
