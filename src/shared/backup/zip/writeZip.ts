import JSZip from 'jszip';
import { reportProgress, type TaskControl } from '@/src/shared/backup/taskControl';
import type { FileWriteHandle } from '@/src/shared/services/FileSystem';
import { concatenateBytes, sumByteCounts } from './bytes';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './zipLayout';

/** An entry whose content is loaded only when it is written. */
export interface ZipSource {
  /** ASCII only. */
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Returns the size of the file that `writeZip` writes for `sources`. */
export function calculateZipByteCount(sources: readonly ZipSource[]): number {
  return sources.reduce(
    (sum, { name, byteCount }) =>
      sum + LOCAL_HEADER.length + CENTRAL_HEADER.length + 2 * name.length + byteCount,
    END_RECORD.length,
  );
}

/**
 * Writes `sources` in order and uncompressed, with one entry in memory at a time. jszip takes every entry up
 * front, so each is added as a pending promise and resolved once the previous one is on disk.
 */
export async function writeZip(
  handle: FileWriteHandle,
  sources: readonly ZipSource[],
  date: Date,
  control: TaskControl,
): Promise<void> {
  const zip = new JSZip();
  const contentResolvers: ((bytes: Uint8Array) => void)[] = [];
  for (const { name } of sources) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve));
    zip.file(name, content, { createFolders: false, date });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false });
  // `zip` would otherwise retain every resolved entry's bytes.
  for (const { name } of sources) zip.remove(name);

  const chunks: Uint8Array[] = [];
  let entryOutput: { resolve: () => void; reject: (error: Error) => void } | undefined;
  stream.on('error', (error) => entryOutput?.reject(error));
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    // jszip emits all chunks of an entry in one tick, and the central directory with the last entry.
    entryOutput?.resolve();
  });
  stream.resume();

  const totalByteCount = sumByteCounts(sources);
  let writtenByteCount = 0;
  for (const source of sources) {
    reportProgress(control, writtenByteCount / totalByteCount);
    const bytes = await source.readBytes();
    await new Promise<void>((resolve, reject) => {
      entryOutput = { resolve, reject };
      contentResolvers.shift()?.(bytes);
    });
    handle.appendBytes(concatenateBytes(chunks.splice(0)));
    writtenByteCount += source.byteCount;
  }
  reportProgress(control, 1);
}
