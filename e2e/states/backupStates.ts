import fs from 'node:fs';
import JSZip from 'jszip';
import { buildUpload, chooseFile } from '../support/backupFlows';
import { BOOK_STATES } from './bookStates';
import {
  createFailureStep,
  createFileStep,
  createFillStep,
  createHeadingStep,
  createScrollStep,
  defineState,
  SAMPLE,
} from './steps';

const BACKUP_PATH = 'tests/fixtures/version1/backup.pregbackup';
const EPUB_PATH = 'tests/fixtures/version1/diary.epub';

/** Makes the 41st photo read wait forever. */
function stallPhotoReads(page) {
  return page.evaluate(() => {
    const { files } = window.fakeServices.fileSystem;
    const [uri, bytes] = [...files].filter(([uri]) => uri.includes('/photos/'))[40];
    files.set(uri, { length: bytes.length, slice: () => new Promise(() => undefined) });
  });
}

async function chooseNewerBackup(page) {
  const zip = new JSZip().file('manifest.json', '{"format":"pregcal-backup","version":99}');
  await chooseFile(page, buildUpload(await zip.generateAsync({ type: 'nodebuffer' })));
}

async function chooseDamagedBackup(page) {
  const bytes = fs.readFileSync(BACKUP_PATH);
  bytes[bytes.lastIndexOf('JFIF')] ^= 1;
  await chooseFile(page, buildUpload(bytes));
}

const openBackup = ['Settings', /^Full backup/];
const openRestore = ['Settings', /^Restore from a file/];
const chooseBackup = [createFileStep(BACKUP_PATH), createHeadingStep('Restore this backup?')];
const chooseTruncatedBackup = createFileStep(buildUpload(fs.readFileSync(BACKUP_PATH).subarray(0, 900)));
const waitForRejection = createHeadingStep('This file is not a backup from the app');

export const BACKUP_STATES = [
  ...BOOK_STATES,
  defineState('backup', SAMPLE, openBackup, createHeadingStep('All in one file')),
  defineState(
    'backup-progress',
    SAMPLE,
    openBackup,
    stallPhotoReads,
    'Save to Files',
    createHeadingStep('Making your backup'),
  ),
  defineState('backup-shared', SAMPLE, openBackup, 'Share', createHeadingStep('Was the file saved?')),
  defineState('backup-saved', SAMPLE, openBackup, 'Save to Files', createHeadingStep('Backup saved')),
  defineState(
    'backup-not-saved',
    SAMPLE,
    openBackup,
    createFailureStep(/^readFile.*pregbackup/),
    'Save to Files',
    createHeadingStep('The backup wasn’t saved'),
  ),
  defineState(
    'backup-no-space',
    { ...SAMPLE, fault: 'disk-full' },
    openBackup,
    'Save to Files',
    createHeadingStep('Not enough space'),
  ),
  defineState('backup-reminder', { ...SAMPLE, today: '2025-08-01' }, createScrollStep('Keep a copy')),
  defineState('restore', SAMPLE, openRestore),
  defineState('restore-preview-conflict', SAMPLE, openRestore, chooseBackup),
  defineState('restore-preview-empty-phone', {}, 'Restore from a backup', chooseBackup),
  defineState(
    'restore-preview-epub',
    SAMPLE,
    openRestore,
    createFileStep(EPUB_PATH),
    createHeadingStep('Restore this diary?'),
  ),
  defineState('restore-confirm', SAMPLE, openRestore, chooseBackup, 'Replace all'),
  defineState('restore-canceled', SAMPLE, openRestore, chooseBackup, 'Cancel'),
  defineState(
    'restore-complete',
    SAMPLE,
    openRestore,
    chooseBackup,
    'Merge',
    createHeadingStep('Restore complete'),
  ),
  defineState('restore-unrecognized', SAMPLE, openRestore, createFileStep('package.json'), waitForRejection),
  defineState('restore-damaged', SAMPLE, openRestore, chooseTruncatedBackup, waitForRejection),
  defineState('restore-recoverable', SAMPLE, openRestore, chooseDamagedBackup, waitForRejection),
  defineState(
    'restore-recovered',
    SAMPLE,
    openRestore,
    chooseDamagedBackup,
    'Recover what is readable',
    createHeadingStep('Restore complete'),
  ),
  defineState(
    'restore-newer',
    SAMPLE,
    openRestore,
    chooseNewerBackup,
    createHeadingStep('Please update Tenmoon'),
  ),
  defineState(
    'restore-failed',
    SAMPLE,
    openRestore,
    createFailureStep(/ATTACH/),
    chooseBackup,
    'Merge',
    createHeadingStep('Not enough space'),
  ),
  defineState('delete-all', SAMPLE, 'Settings', 'Delete all data'),
  defineState(
    'delete-all-hint',
    SAMPLE,
    'Settings',
    'Delete all data',
    createFillStep('Type DELETE to confirm', 'delete'),
  ),
];
