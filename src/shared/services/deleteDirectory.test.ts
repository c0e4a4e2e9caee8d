import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { deleteDirectory } from './deleteDirectory';

const DIRECTORY_URI = 'file:///cache/photos';
let disk;
let fileSystem;

beforeEach(() => {
  disk = createFakeDisk();
  fileSystem = createFakeFileSystem(disk);
  fileSystem.createDirectory(DIRECTORY_URI);
  for (const name of ['1.jpg', '2.jpg']) fileSystem.writeFile(`${DIRECTORY_URI}/${name}`, new Uint8Array(1));
});

it('deletes the directory with its files', async () => {
  await deleteDirectory(fileSystem, DIRECTORY_URI);

  expect([fileSystem.hasPath(DIRECTORY_URI), fileSystem.files.size]).toEqual([false, 0]);
});

it('accepts a missing directory', async () => {
  await expect(deleteDirectory(fileSystem, 'file:///cache/missing')).resolves.toBeUndefined();
});

it('deletes the other files before it rejects for an undeletable one', async () => {
  disk.beforeOperation = ({ description }) => {
    if (/deletePath .*(photos|1\.jpg)$/.test(description)) throw new Error('EPERM');
  };

  await expect(deleteDirectory(fileSystem, DIRECTORY_URI)).rejects.toThrow('EPERM');

  expect(fileSystem.listDirectory(DIRECTORY_URI)).toEqual(['1.jpg']);
});
