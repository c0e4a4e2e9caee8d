import { createDatedFiles, createJpegFile, openEntry, openNewEntry, pickFiles } from '../support/diary';
import { restartPreview, runSql } from '../support/storedRecords';
import { IMPORT_STATES } from './importStates';
import {
  createFailureStep,
  createFillStep,
  createHeadingStep,
  createLaunchFailureStep,
  createOutcomeStep,
  createRadioStep,
  createScrollStep,
  createSqlStep,
  createTabStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const LONG_TITLE = 'The afternoon when everybody came round at once and nobody remembered the cake';
const LONG_BODY = 'We talked until it was dark, and then we talked some more. 👶 赤ちゃん\n\n'.repeat(12);

const openDiary = createTabStep('Diary');
const openScanEntry = (page) => openEntry(page, 'She waved at us');
const deletePhotoFiles = createSqlStep("UPDATE diary_photo SET fileName = id || '.jpg'");
const openScanEditor = [openScanEntry, 'Edit'];
const leaveDraft = [openScanEditor, createFillStep('Text', 'A whole hand, and then'), restartPreview];
const writeLongEntry = [
  openScanEditor,
  createFillStep('Title', LONG_TITLE),
  createFillStep('Text', LONG_BODY),
  'Save',
];

async function takePhoto(page) {
  await pickFiles(page, 'Camera', await createJpegFile(page, { width: 640, height: 480 }));
}

async function stallImport(page) {
  const file = await createJpegFile(page, { width: 640, height: 480 });
  await page.evaluate(() => (window.createImageBitmap = () => new Promise(() => undefined)));
  await pickFiles(page, 'Library', [file, file, file]);
}

async function pickOlderPhotos(page) {
  await pickFiles(page, 'Library', await createDatedFiles(page, ['2025-05-10', '2025-05-10', '2025-05-10']));
}

const SEVEN_PHOTOS_SQL = `INSERT INTO diary_draft (id, pregnancyId, updatedAt, content)
  SELECT 'draft', (SELECT id FROM pregnancy), '2025-06-25T11:00:00.000Z', json_object(
    'date', '2025-06-25', 'title', 'Picnic', 'body', '', 'baseRevision', NULL, 'photos', json_group_array(
      json_object('id', id || 'copy', 'kind', kind, 'fileName', fileName, 'width', width, 'height', height)))
  FROM (SELECT * FROM diary_photo LIMIT 7)`;

const leaveOutEntries = createSqlStep('UPDATE diary_entry SET isExcludedFromBook = 1');
const removeWords = createSqlStep(
  "UPDATE diary_entry SET title = '', body = '' WHERE id IN (SELECT entryId FROM diary_photo)",
  "UPDATE diary_entry SET title = ''",
);
const writeInTwoDirections = [
  openNewEntry,
  createFillStep('Title', 'From both grandmothers'),
  createFillStep(
    'Text',
    'They each sent a line today.\n\nننتظرك بفارغ الصبر يا صغيري.\n\nAnd then they both cried.',
  ),
  'Save',
];

export const DIARY_STATES = [
  defineState('diary', SAMPLE, openDiary),
  defineState('diary-empty', EMPTY, openDiary),
  defineState(
    'diary-error',
    SAMPLE,
    createLaunchFailureStep(/FROM diary_entry/),
    openDiary,
    createHeadingStep('Your records didn’t open'),
  ),
  defineState('diary-draft', SAMPLE, leaveDraft, openDiary),
  defineState('diary-untitled', SAMPLE, removeWords, openDiary),
  defineState('diary-left-out', SAMPLE, leaveOutEntries, openDiary),
  defineState('diary-one-entry', EMPTY, writeInTwoDirections),
  defineState('diary-long-text', SAMPLE, writeLongEntry),
  defineState('diary-missing-photos', SAMPLE, deletePhotoFiles, openDiary),
  defineState('diary-after-birth', SAMPLE, createOutcomeStep('birth', '2025-06-18'), openDiary),
  defineState('diary-after-loss', SAMPLE, createOutcomeStep('ended', '2025-06-18'), openDiary),
  defineState('diary-empty-after-loss', EMPTY, createOutcomeStep('ended', '2025-06-18'), openDiary),
  defineState('diary-search', SAMPLE, openDiary, 'Search', createFillStep('Search titles and text', 'scan')),
  defineState(
    'diary-search-no-match',
    SAMPLE,
    openDiary,
    'Search',
    createFillStep('Search titles and text', 'zebra'),
  ),
  defineState('diary-ultrasounds', SAMPLE, openDiary, createRadioStep('Ultrasounds')),
  defineState('diary-belly', SAMPLE, openDiary, createRadioStep('Belly')),
  defineState(
    'diary-gallery-empty',
    EMPTY,
    openNewEntry,
    createFillStep('Title', 'Two lines'),
    'Save',
    createRadioStep('Belly'),
  ),
  defineState('diary-comparison', SAMPLE, openDiary, createRadioStep('Belly'), 'Compare'),
  defineState('diary-viewer', SAMPLE, openDiary, createRadioStep('Belly'), /^Belly, 12 weeks/),
  defineState('diary-entry', SAMPLE, openScanEntry),
  defineState('diary-entry-text-only', SAMPLE, (page) => openEntry(page, '3 a.m.')),
  defineState(
    'diary-entry-long-text',
    SAMPLE,
    writeLongEntry,
    /^The afternoon/,
    createScrollStep(LONG_TITLE),
  ),
  defineState('diary-entry-left-out', SAMPLE, leaveOutEntries, openScanEntry),
  defineState('diary-entry-two-directions', EMPTY, writeInTwoDirections, /^From both/),
  defineState('diary-entry-missing-photo', SAMPLE, deletePhotoFiles, openScanEntry),
  defineState(
    'diary-entry-gone',
    SAMPLE,
    openDiary,
    (page) => runSql(page, 'DELETE FROM diary_entry'),
    /^Six months done/,
  ),
  defineState('diary-editor-new', EMPTY, openNewEntry),
  defineState('diary-editor', SAMPLE, openScanEditor),
  defineState(
    'diary-editor-six-photos',
    SAMPLE,
    openDiary,
    'Search',
    createFillStep('Search titles and text', 'picnic'),
    /^Picnic/,
    'Edit',
    createScrollStep('Library'),
  ),
  defineState('diary-editor-photo-type', SAMPLE, openScanEditor, /^Type of photo 1/),
  defineState('diary-editor-own-date', SAMPLE, openNewEntry, pickOlderPhotos, createScrollStep('3 of 6')),
  defineState(
    'diary-editor-type-offer',
    SAMPLE,
    openNewEntry,
    pickOlderPhotos,
    createScrollStep('3 of 6'),
    /^Type of photo 1/,
    'Ultrasound',
  ),
  defineState('diary-editor-seven-photos', SAMPLE, createSqlStep(SEVEN_PHOTOS_SQL), 'Continue', 'Save'),
  defineState(
    'diary-editor-left-out',
    SAMPLE,
    leaveOutEntries,
    openScanEditor,
    createScrollStep('Delete entry'),
  ),
  defineState('diary-editor-photo-removed', SAMPLE, openScanEditor, 'Remove photo 2'),
  defineState(
    'diary-editor-adding-photos',
    SAMPLE,
    openScanEditor,
    stallImport,
    createScrollStep('Adding 1 of 3'),
  ),
  defineState(
    'diary-editor-photo-failed',
    EMPTY,
    openNewEntry,
    createFailureStep(/^moveFile/),
    takePhoto,
    createScrollStep('Try again'),
  ),
  defineState('diary-editor-camera-denied', { ...EMPTY, fault: 'camera-denied' }, openNewEntry, 'Camera'),
  defineState('diary-editor-invalid', EMPTY, openNewEntry, 'Save'),
  defineState(
    'diary-editor-too-long',
    EMPTY,
    openNewEntry,
    createFillStep('Title', `${LONG_TITLE}, again`),
    createFillStep('Text', LONG_BODY),
    'Save',
  ),
  defineState(
    'diary-editor-draft-failed',
    EMPTY,
    openNewEntry,
    createFailureStep(/INSERT/),
    createFillStep('Title', 'Two lines'),
  ),
  defineState(
    'diary-editor-save-failed',
    EMPTY,
    openNewEntry,
    createFillStep('Title', 'Two lines'),
    createFailureStep(/INSERT/),
    'Save',
  ),
  defineState('diary-editor-resumed', SAMPLE, leaveDraft, 'Continue'),
  defineState(
    'diary-editor-conflict',
    SAMPLE,
    leaveDraft,
    createSqlStep('UPDATE diary_entry SET updatedAt = date'),
    'Continue',
  ),
  defineState(
    'diary-editor-save-without-photo',
    EMPTY,
    openNewEntry,
    createFillStep('Title', 'Two lines'),
    createFailureStep(/^moveFile/),
    takePhoto,
    'Save',
    createHeadingStep(/^Save without/),
  ),
  defineState('diary-editor-keep-draft', EMPTY, openNewEntry, createFillStep('Title', 'Two lines'), 'Close'),
  defineState('diary-editor-delete', SAMPLE, openScanEditor, 'Delete entry'),
  ...IMPORT_STATES,
];
