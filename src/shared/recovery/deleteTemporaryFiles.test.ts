import { writeStagingDatabase } from '@/src/shared/database/databaseFiles';
import {
  buildFullRecordSet,
  createBackupContext,
  exportBytes,
  listDocumentUris,
  stageBytes,
} from '@/tests/support/archives';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';

it('deletes staged photos, exports and picked documents', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  const expectedUris = listDocumentUris(context);
  await stageBytes(context, await exportBytes(context));
  context.fileSystem.createDirectory('file:///cache/DocumentPicker');
  await context.fileSystem.moveFile('file:///cache/picked', 'file:///cache/DocumentPicker/picked');

  await deleteTemporaryFiles(context);

  expect([...context.fileSystem.files.keys()]).toEqual(expectedUris);
});

it('deletes a staging database that has no staging directory', async () => {
  const context = await createBackupContext();
  await writeStagingDatabase(context.sqlite, async () => undefined);

  await deleteTemporaryFiles(context);

  expect(context.sqlite.listDatabases()).toEqual(['tenmoon.db']);
});

it('deletes captured pictures', async () => {
  const context = await createBackupContext();
  context.fileSystem.createDirectory('file:///cache/captures');
  context.fileSystem.writeFile('file:///cache/captures/week-24.jpg', new Uint8Array(1));

  await deleteTemporaryFiles(context);

  expect(context.fileSystem.hasPath('file:///cache/captures')).toBe(false);
});

it("keeps the image picker's cache", async () => {
  const context = await createBackupContext();
  context.fileSystem.createDirectory('file:///cache/ImagePicker');
  context.fileSystem.writeFile('file:///cache/ImagePicker/pending.jpg', new Uint8Array(1));

  await deleteTemporaryFiles(context);

  expect(context.fileSystem.hasPath('file:///cache/ImagePicker/pending.jpg')).toBe(true);
});
