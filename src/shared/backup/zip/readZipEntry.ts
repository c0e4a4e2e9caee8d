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

/** Returns the local header, name, extra field and compressed data of `entry`. */
function readLocalRecord(handle: FileReadHandle, entry: ZipEntry): Uint8Array {
  const header = createDataView(readExactBytes(handle, entry.localHeaderOffset, LOCAL_HEADER.length));
  const nameEnd = LOCAL_HEADER.length + header.getUint16(LOCAL_HEADER.nameLength, true);
  const dataOffset = nameEnd + header.getUint16(LOCAL_HEADER.extraLength, true);
  const record = readExactBytes(handle, entry.localHeaderOffset, dataOffset + entry.compressedByteCount);
  // No checksum covers a name, so its two copies check each other.
  if (decodeEntryName(record.subarray(LOCAL_HEADER.length, nameEnd)) !== entry.name) {
    throw new ArchiveError('damaged', `Local and central names differ at offset ${entry.localHeaderOffset}`);
  }
  return record;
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

/** Returns the content of `entry` after checking its size and CRC. Only this entry is held in memory. */
export async function readZipEntry(handle: FileReadHandle, entry: ZipEntry): Promise<Uint8Array> {
  assertWithinLimit('textTooLarge', Math.max(entry.byteCount, entry.compressedByteCount));
  const zipBytes = createSingleEntryZip(readLocalRecord(handle, entry), entry);
  const bytes = await extractSingleEntry(zipBytes, entry.byteCount).catch((error: unknown) => {
    throw new ArchiveError('damaged', `Entry at offset ${entry.localHeaderOffset}: ${String(error)}`);
  });
  if (bytes.length !== entry.byteCount || calculateCrc32(bytes) !== entry.crc32) {
    throw new ArchiveError('damaged', `Size or CRC mismatch at offset ${entry.localHeaderOffset}`);
  }
  return bytes;
}
