import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import { calculateCrc32, calculateCrc32InChunks } from './crc32';

it('returns the standard check value', () => {
  expect(calculateCrc32(new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
});

it('agrees with zlib at every length', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
      expect(calculateCrc32(bytes)).toBe(crc32(bytes));
    }),
    { seed: 1 },
  );
});

it('agrees with zlib across chunks', async () => {
  const bytes = new Uint8Array(1_200_003).map((_, index) => index % 251);

  expect(await calculateCrc32InChunks(bytes)).toBe(crc32(bytes));
});
