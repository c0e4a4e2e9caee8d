import { calculateCrc32 } from '@/src/shared/archive/crc32';
import type { FileSystem } from '@/src/shared/services/FileSystem';

const SAMPLE_BYTE_COUNT = 8192;

/** The first sample holds the EXIF time, and the others hold pixels. */
const SAMPLE_POSITIONS = [0, 0.5, 1];

function readSampleChecksums(fileSystem: FileSystem, uri: string, byteCount: number): number[] {
  const lastOffset = Math.max(byteCount - SAMPLE_BYTE_COUNT, 0);
  const handle = fileSystem.openForReading(uri);
  try {
    return SAMPLE_POSITIONS.map((position) =>
      calculateCrc32(handle.readBytes(Math.floor(position * lastOffset), SAMPLE_BYTE_COUNT)),
    );
  } finally {
    handle.close();
  }
}

/**
 * Identifies the picked file `uri` by its size and three samples, since neither picker gives a stable id without the
 * library permission. Returns null for a file that cannot be read.
 */
export function readPhotoFingerprint(fileSystem: FileSystem, uri: string): string | null {
  try {
    const byteCount = fileSystem.getFileSize(uri);
    return [byteCount, ...readSampleChecksums(fileSystem, uri, byteCount)]
      .map((value) => value.toString(36))
      .join('-');
  } catch {
    return null;
  }
}
