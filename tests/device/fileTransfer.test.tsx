import fs from 'node:fs';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { Platform } from 'react-native';
import { createFakeViewCapture } from '@/dev/fakes/fakeViewCapture';
import { createDeviceFileSystem } from '@/src/device/deviceFileSystem';
import { deviceTransferServices } from '@/src/device/deviceTransferServices';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildDiaryEntry } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createSeededServices, launchApp, pressButton, readStoredRecords } from '@/tests/support/renderApp';
import {
  CACHE_URI,
  createFile,
  listFileNames,
  mockDirectoryPick,
  PICKED_DIRECTORY_URI,
  PICKED_DOCUMENT_URI,
  resetMockFileSystem,
} from './support/mockFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP_BYTES = fs.readFileSync(path.join(__dirname, '../fixtures/version1/backup.pregbackup'));

let services;

async function readArchiveText(file) {
  const archive = await JSZip.loadAsync(await file.bytes(), { checkCRC32: true });
  return (await Promise.all(archive.file(/./).map((entry) => entry.async('string')))).join();
}

async function readLastBackupAt() {
  return (await readStoredRecords(services)).settings.lastBackupAt;
}

beforeEach(async () => {
  resetMockFileSystem();
  shareAsync.mockReset().mockResolvedValue();
  const records = buildRecordSet({ entries: [buildDiaryEntry({ title: 'First kicks' })] });
  const fakeServices = await createSeededServices({ records });
  const fileSystem = createDeviceFileSystem();
  services = {
    ...fakeServices,
    ...deviceTransferServices,
    fileSystem,
    fontFiles: fakeServices.fontFiles,
    viewCapture: createFakeViewCapture(fileSystem),
  };
  await launchApp(services);
});

it.each([
  ['book', /^Your book/, 'E-book (EPUB)', 'application/epub+zip', 'org.idpf.epub-container'],
  ['backup', /^Full backup/, 'Share', 'application/octet-stream', 'public.data'],
])('passes a complete %s and its types to the share sheet', async (_, rowName, buttonName, mimeType, UTI) => {
  await openSettingsRow(rowName);

  await pressButton(buttonName);

  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI }));
  expect(await readArchiveText(new File(shareAsync.mock.lastCall[0]))).toContain('First kicks');
});

describe('Save to Files', () => {
  beforeEach(async () => {
    mockDirectoryPick();
    await openSettingsRow(/^Full backup/);
  });

  it('writes a complete backup to the picked directory', async () => {
    await pressButton('Save to Files');

    await waitFor(async () => expect(await readLastBackupAt()).toBeDefined());
    const fileNames = listFileNames(PICKED_DIRECTORY_URI);
    expect(fileNames).toEqual([expect.stringMatching(/^Tenmoon-backup-2025-06-25-.*\.pregbackup$/)]);
    expect(await readArchiveText(new File(PICKED_DIRECTORY_URI, fileNames[0]))).toContain('First kicks');
  });

  it('leaves no file and no backup date if the directory is full', async () => {
    jest.spyOn(File.prototype, Platform.OS === 'ios' ? 'copy' : 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await pressButton('Save to Files');

    await findHeading('The backup wasn’t saved');
    expect([listFileNames(PICKED_DIRECTORY_URI), await readLastBackupAt()]).toEqual([[], undefined]);
  });
});

it('checks a picked backup, deletes every copy and keeps the user’s document', async () => {
  createFile(PICKED_DOCUMENT_URI, BACKUP_BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: PICKED_DOCUMENT_URI, size: BACKUP_BYTES.length }] });
  await openSettingsRow(/^Restore from a file/);

  await pressButton('Choose a file');

  await findHeading('Restore this backup?');
  expect(listFileNames(`${CACHE_URI}/DocumentPicker`)).toEqual([]);
  expect(new File(PICKED_DOCUMENT_URI).exists).toBe(Platform.OS === 'android');
});
