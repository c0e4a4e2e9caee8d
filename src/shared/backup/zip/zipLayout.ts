/** Signatures, fixed lengths and field offsets of the ZIP records (PKWARE APPNOTE 4.3). All are little-endian. */

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
