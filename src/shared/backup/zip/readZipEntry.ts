import JSZip from 'jszip';
import { ArchiveError } from '@/src/shared/backup/errors';
import { assertWithinLimit } from '@/src/shared/backup/limits';
import type { FileReadHandle } from '@/src/shared/services/FileSystem';
import { concatenateBytes, createDataView } from './bytes';
import { calculateCrc32 } from './crc32';
import { decodeEntryName, readExactBytes, type ZipEntry } from './readZipDirectory';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './zipLayout';

declare module 'jszip' {
  /** jszip documents this method, but its type definitions omit it. */
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Returns the local header of `entry`, with its name and extra field. The entry's data follows it. */
function readLocalHeader(handle: FileReadHandle, { name, localHeaderOffset }: ZipEntry): Uint8Array {
  const view = createDataView(readExactBytes(handle, localHeaderOffset, LOCAL_HEADER.length));
  const nameEnd = LOCAL_HEADER.length + view.getUint16(LOCAL_HEADER.nameLength, true);
  const header = readExactBytes(
    handle,
    localHeaderOffset,
    nameEnd + view.getUint16(LOCAL_HEADER.extraLength, true),
  );
  // No checksum covers a name, so its two copies check each other.
  if (decodeEntryName(header.subarray(LOCAL_HEADER.length, nameEnd)) !== name) {
    throw new ArchiveError('damaged', `Local and central names differ at offset ${localHeaderOffset}`);
  }
  return header;
}

function createSingleEntryZip(localRecord: Uint8Array, entry: ZipEntry): Uint8Array {
  const zipBytes = concatenateBytes([localRecord, entry.centralHeader, new Uint8Array(END_RECORD.length)]);
  const centralHeader = createDataView(zipBytes.subarray(localRecord.length));
  centralHeader.setUint32(CENTRAL_HEADER.localHeaderOffset, 0, true);
  const endRecord = createDataView(zipBytes.subarray(-END_RECORD.length));
  endRecord.setUint32(0, END_RECORD.signature, true);
  endRecord.setUint16(END_RECORD.diskEntryCount, 1, true);
  endRecord.setUint16(END_RECORD.entryCount, 1, true);
  endRecord.setUint32(END_RECORD.directorySize, entry.centralHeader.length, true);
  endRecord.setUint32(END_RECORD.directoryOffset, localRecord.length, true);
  return zipBytes;
}

/** Streams the only file of `zipBytes`, because jszip would inflate past a false declared size. */
async function extractSingleEntry(zipBytes: Uint8Array, maxByteCount: number): Promise<Uint8Array> {
  const [file] = Object.values((await JSZip.loadAsync(zipBytes)).files);
  if (!file) throw new Error('zipBytes holds no file');
  const stream = file.internalStream('uint8array');
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  await new Promise<void>((resolve, reject) => {
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) {
        chunks.push(chunk);
        return;
      }
      stream.pause();
      reject(new Error(`Content exceeds maxByteCount ${maxByteCount}`));
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
  return concatenateBytes(chunks);
}

async function inflateEntry(entry: ZipEntry, localHeader: Uint8Array, data: Uint8Array): Promise<Uint8Array> {
  try {
    const zipBytes = createSingleEntryZip(concatenateBytes([localHeader, data]), entry);
    return await extractSingleEntry(zipBytes, entry.byteCount);
  } catch (error) {
    throw new ArchiveError('damaged', `Entry at offset ${entry.localHeaderOffset}: ${String(error)}`);
  }
}

/** Returns the content of `entry` after checking its size and CRC. Only this entry is held in memory. */
export async function readZipEntry(handle: FileReadHandle, entry: ZipEntry): Promise<Uint8Array> {
  assertWithinLimit('textTooLarge', Math.max(entry.byteCount, entry.compressedByteCount));
  const localHeader = readLocalHeader(handle, entry);
  const data = readExactBytes(
    handle,
    entry.localHeaderOffset + localHeader.length,
    entry.compressedByteCount,
  );
  // Uncompressed data is already the content. jszip would loop over each byte, at three times the CRC's cost.
  const bytes = entry.isCompressed ? await inflateEntry(entry, localHeader, data) : data;
  if (bytes.length !== entry.byteCount || calculateCrc32(bytes) !== entry.crc32) {
    throw new ArchiveError('damaged', `Size or CRC mismatch at offset ${entry.localHeaderOffset}`);
  }
  return bytes;
}
