import type { FileSystem } from './FileSystem';

const JPEG_END_MARKER = 0xffd9;

/** Android's encoder ignores a failed write, so a full disk can leave a truncated file without an error. */
export function assertCompleteJpeg(fileSystem: FileSystem, uri: string): void {
  const handle = fileSystem.openForReading(uri);
  try {
    const [highByte = 0, lowByte = 0] = handle.readBytes(Math.max(fileSystem.getFileSize(uri) - 2, 0), 2);
    if (highByte * 0x100 + lowByte !== JPEG_END_MARKER) throw new Error('The JPEG has no end marker');
  } finally {
    handle.close();
  }
}
