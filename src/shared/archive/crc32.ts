const POLYNOMIAL = 0xedb88320;

interface CrcTables {
  /** Each 8-bit value, advanced by one byte. */
  byteTable: Int32Array;
  /** Each value of a word's high and low 16 bits, advanced to the end of the word. */
  highTable: Int32Array;
  lowTable: Int32Array;
}

let cachedTables: CrcTables | undefined;

function advanceByte(byteTable: Int32Array, crc: number): number {
  return (crc >>> 8) ^ byteTable[crc & 0xff]!;
}

function createTables(): CrcTables {
  const byteTable = new Int32Array(0x100).map((_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
    return crc;
  });
  const advanceTwoBytes = (crc: number): number => advanceByte(byteTable, advanceByte(byteTable, crc));
  const highTable = new Int32Array(0x10000).map((_, value) => advanceTwoBytes(value));
  return { byteTable, highTable, lowTable: highTable.map(advanceTwoBytes) };
}

/**
 * Returns the ZIP CRC-32 of `bytes`, whose `byteOffset` must be a multiple of 4.
 *
 * The checksum is most of the time of an export and of a restore, because Hermes interprets it. This loop consumes one little-endian
 * 32-bit word an iteration, where jszip's `checkCRC32` consumes one byte.
 */
export function calculateCrc32(bytes: Uint8Array): number {
  const { byteTable, highTable, lowTable } = (cachedTables ??= createTables());
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let crc = -1;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index]!;
    crc = lowTable[crc & 0xffff]! ^ highTable[crc >>> 16]!;
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = advanceByte(byteTable, crc ^ byte);
  return ~crc >>> 0;
}
