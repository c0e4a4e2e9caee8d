import {
  buildFullRecordSet,
  createBackupContext,
  exportBytes,
  listDocumentUris,
  stageBytes,
} from '@/tests/support/archives';
import { cleanUpAtLaunch } from './cleanUpAtLaunch';

it('deletes staged photos, exports, picked documents and unreferenced photos', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  const expectedUris = listDocumentUris(context);
  await stageBytes(context, await exportBytes(context));
  context.fileSystem.createDirectory('file:///cache/DocumentPicker');
  await context.fileSystem.moveFile('file:///cache/picked', 'file:///cache/DocumentPicker/picked');
  context.fileSystem.writeFile('file:///documents/photos/unreferenced.jpg', new Uint8Array(1));

  await cleanUpAtLaunch(context.storage, context);

  expect([...context.fileSystem.files.keys()]).toEqual(expectedUris);
});

it("keeps the image picker's cache", async () => {
  const context = await createBackupContext();
  context.fileSystem.createDirectory('file:///cache/ImagePicker');
  context.fileSystem.writeFile('file:///cache/ImagePicker/pending.jpg', new Uint8Array(1));

  await cleanUpAtLaunch(context.storage, context);

  expect(context.fileSystem.hasPath('file:///cache/ImagePicker/pending.jpg')).toBe(true);
});

it('deletes no photo after a failed database read', async () => {
  const context = await createBackupContext(buildFullRecordSet());
  context.disk.beforeOperation = ({ description }) => {
    if (description.startsWith('sql')) throw new Error('injected failure');
  };

  await cleanUpAtLaunch(context.storage, context);

  expect(listDocumentUris(context)).toHaveLength(3);
});
