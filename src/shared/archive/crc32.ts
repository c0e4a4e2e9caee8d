import { yieldIfBusy } from '@/src/shared/tasks/yieldIfBusy';

const POLYNOMIAL = 0xedb88320;
/** A typical photo is one chunk. */
const CHUNK_LENGTH = 0x80000;

interface CrcTables {
  /** Each value of a word's low 11, middle 11 and high 10 bits, advanced to the end of the word. */
  lowTable: number[];
  middleTable: number[];
  highTable: number[];
}

let cachedTables: CrcTables | undefined;

function advanceBits(initialCrc: number, bitCount: number): number {
  let crc = initialCrc;
  for (let bit = 0; bit < bitCount; bit++) crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
  return crc;
}

function createTable(firstBit: number): number[] {
  return Array.from({ length: 0x800 }, (_, value) => advanceBits(value, 32 - firstBit));
}

/**
 * Returns the ZIP CRC-32 of `bytes`, whose `byteOffset` must be a multiple of 4. It continues from `previousCrc`.
 *
 * The checksum is most of the time of an export and of a restore, because Hermes interprets it. This loop consumes one
 * little-endian 32-bit word an iteration, where jszip's `checkCRC32` consumes one byte. Two 16-bit tables would save a
 * lookup, but do not fit the processor's cache.
 */
export function calculateCrc32(bytes: Uint8Array, previousCrc = 0): number {
  cachedTables ??= { lowTable: createTable(0), middleTable: createTable(11), highTable: createTable(22) };
  const { lowTable, middleTable, highTable } = cachedTables;
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index]!;
    crc = lowTable[crc & 0x7ff]! ^ middleTable[(crc >>> 11) & 0x7ff]! ^ highTable[crc >>> 22]!;
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = advanceBits(crc ^ byte, 8);
  return ~crc >>> 0;
}

/** As `calculateCrc32`, and lets the screen paint between chunks. */
export async function calculateCrc32InChunks(bytes: Uint8Array): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    if (offset > 0) await yieldIfBusy();
    crc = calculateCrc32(bytes.subarray(offset, offset + CHUNK_LENGTH), crc);
  }
  return crc;
}
