import * as fc from 'fast-check';
import { ArchiveError } from '@/src/shared/archive/archiveErrors';
import { getStagingDirectoryUri } from '@/src/shared/backup/temporaryFiles';
import {
  buildFullRecordSet,
  createArchiveBytes,
  createBackupContext,
  stageBytes,
  unzipBytes,
  zipFiles,
} from '@/tests/support/archives';

const FUZZ_PARAMETERS = { seed: 20251010, numRuns: 200 };

/** The offsets of the size, length, count and offset fields after each ZIP record's signature. */
const SIZE_FIELD_OFFSETS = {
  'PK\x03\x04': [18, 22, 26, 28],
  'PK\x01\x02': [20, 24, 28, 30, 32, 42],
  'PK\x05\x06': [8, 10, 12, 16, 18],
};

function findSizeFieldOffsets(bytes) {
  const text = Buffer.from(bytes).toString('latin1');
  return Object.entries(SIZE_FIELD_OFFSETS).flatMap(([signature, fieldOffsets]) =>
    [...text.matchAll(new RegExp(signature, 'g'))].flatMap(({ index }) =>
      fieldOffsets.map((fieldOffset) => index + fieldOffset),
    ),
  );
}

describe.each([
  ['a backup', 'fullBackup', null],
  ['a deflated backup', 'fullBackup', { compression: 'DEFLATE', streamFiles: true }],
  ['an EPUB', 'epub', null],
])('%s is rejected cleanly or read exactly', (_, type, rezipOptions) => {
  let context;
  let original;
  let expectedContent;

  async function readContent(bytes) {
    const { records, ...details } = await stageBytes(context, bytes);
    const photos = records.photos.map(({ fileName, ...photo }) => ({
      ...photo,
      content: context.fileSystem.files
        .get(`${getStagingDirectoryUri(context.fileSystem)}/${fileName}`)
        .join(),
    }));
    return { ...details, ...records, photos };
  }

  function assertRejectedOrExact(arbitrary, mutate) {
    const property = fc.asyncProperty(arbitrary, async (value) => {
      const result = await readContent(await mutate(value)).catch((error) => error);
      if (!(result instanceof ArchiveError) && !result.damage) expect(result).toEqual(expectedContent);
    });
    return fc.assert(property, FUZZ_PARAMETERS);
  }

  const createOffsetArbitrary = () => fc.noBias(fc.nat(original.length - 1));

  beforeAll(async () => {
    context = await createBackupContext();
    original = await createArchiveBytes(buildFullRecordSet(), type);
    if (rezipOptions) original = await zipFiles(await unzipBytes(original), rezipOptions);
    expectedContent = await readContent(original);
  });

  it('when truncated', () =>
    assertRejectedOrExact(createOffsetArbitrary(), (length) => original.slice(0, length)));

  it('with flipped bytes', () => {
    const flip = fc.tuple(createOffsetArbitrary(), fc.integer({ min: 1, max: 255 }));
    return assertRejectedOrExact(fc.array(flip, { minLength: 1, maxLength: 2 }), (flips) => {
      const bytes = original.slice();
      for (const [offset, mask] of flips) bytes[offset] ^= mask;
      return bytes;
    });
  });

  it('with a false size', () => {
    const size = fc.oneof(fc.nat(5000), fc.nat(0xffffffff), fc.constantFrom(0, 0xffff, 0xffffffff));
    const field = fc.constantFrom(...findSizeFieldOffsets(original));
    return assertRejectedOrExact(fc.tuple(field, size), ([offset, value]) => {
      const bytes = original.slice();
      new DataView(bytes.buffer).setUint32(offset, value, true);
      return bytes;
    });
  });

  it('with an odd name', async () => {
    const files = await unzipBytes(original);
    const names = Object.keys(files);
    const segment = fc.constantFrom('..', '.', '/', '\\', '\0', '__proto__', 'C:', '👶', ...names);
    const oddName = fc.string({ unit: segment, minLength: 2, maxLength: 4 });
    const renaming = fc.tuple(fc.constantFrom(...names), oddName, fc.boolean());
    return assertRejectedOrExact(renaming, ([name, newName, keepsOriginal]) => {
      const { [name]: content, ...otherFiles } = files;
      return zipFiles({ [newName]: content, ...(keepsOriginal ? files : otherFiles) });
    });
  });
});
