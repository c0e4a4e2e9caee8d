import { createJpegFile, fillField, openEntry, openNewEntry, pickFiles } from '../support/diary';
import { failOperations, openTab, pressButton, pressControl, relaunchWithFailure } from '../support/preview';
import { restartPreview, runSql } from '../support/storedRecords';

const EMPTY = { scenario: 'empty' };
const SAMPLE = { scenario: 'sample' };
const LONG_TITLE = 'The afternoon when everybody came round at once and nobody remembered the cake';
const LONG_BODY = 'We talked until it was dark, and then we talked some more. 👶 赤ちゃん\n\n'.repeat(12);

function defineState(name, options, ...steps) {
  return {
    name,
    options,
    async prepare(page) {
      for (const step of steps) await step(page);
    },
  };
}

const openDiary = (page) => openTab(page, 'Diary');
const openScanEntry = (page) => openEntry(page, 'She waved at us');
const press = (name) => (page) => pressButton(page, name);
const showView = (name) => (page) => pressControl(page, 'radio', name);
const fill = (label, text) => (page) => fillField(page, label, text);
const fail = (pattern) => (page) => failOperations(page, pattern);
const reveal = (text) => (page) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const changeRecords = (source) => (page) => runSql(page, source).then(() => restartPreview(page));
const endPregnancy = (outcome) =>
  changeRecords(`UPDATE pregnancy SET outcome = '${outcome}', endDate = '2025-06-18'`);
const removePhotoFiles = changeRecords("UPDATE diary_photo SET fileName = id || '.jpg'");
const openScanEditor = [openScanEntry, press('Edit')];
const leaveDraft = [...openScanEditor, fill('Text', 'A whole hand, and then'), restartPreview];
const writeLongEntry = [...openScanEditor, fill('Title', LONG_TITLE), fill('Text', LONG_BODY), press('Save')];

async function takePhoto(page) {
  await pickFiles(page, 'Camera', await createJpegFile(page, { width: 640, height: 480 }));
}

async function stallImport(page) {
  const file = await createJpegFile(page, { width: 640, height: 480 });
  await page.evaluate(() => (window.createImageBitmap = () => new Promise(() => undefined)));
  await pickFiles(page, 'Library', [file, file, file]);
}

export const DIARY_STATES = [
  defineState('diary', SAMPLE, openDiary),
  defineState('diary-empty', EMPTY, openDiary),
  defineState(
    'diary-error',
    SAMPLE,
    (page) => relaunchWithFailure(page, /FROM diary_entry/),
    openDiary,
    (page) => page.getByText('Your records didn’t open').waitFor(),
  ),
  defineState('diary-draft', SAMPLE, ...leaveDraft, openDiary),
  defineState('diary-long-text', SAMPLE, ...writeLongEntry),
  defineState('diary-missing-photos', SAMPLE, removePhotoFiles, openDiary),
  defineState('diary-after-birth', SAMPLE, endPregnancy('birth'), openDiary),
  defineState('diary-after-loss', SAMPLE, endPregnancy('ended'), openDiary),
  defineState('diary-empty-after-loss', EMPTY, endPregnancy('ended'), openDiary),
  defineState('diary-search', SAMPLE, openDiary, press('Search'), fill('Search titles and text', 'scan')),
  defineState(
    'diary-search-no-match',
    SAMPLE,
    openDiary,
    press('Search'),
    fill('Search titles and text', 'zebra'),
  ),
  defineState('diary-ultrasounds', SAMPLE, openDiary, showView('Ultrasounds')),
  defineState('diary-belly', SAMPLE, openDiary, showView('Belly')),
  defineState(
    'diary-gallery-empty',
    EMPTY,
    openNewEntry,
    fill('Title', 'Two lines'),
    press('Save'),
    showView('Belly'),
  ),
  defineState('diary-comparison', SAMPLE, openDiary, showView('Belly'), press('Compare')),
  defineState('diary-viewer', SAMPLE, openDiary, showView('Belly'), press(/^Belly, 12 weeks/)),
  defineState('diary-entry', SAMPLE, openScanEntry),
  defineState('diary-entry-text-only', SAMPLE, (page) => openEntry(page, '3 a.m.')),
  defineState(
    'diary-entry-long-text',
    SAMPLE,
    ...writeLongEntry,
    press(/^The afternoon/),
    reveal(LONG_TITLE),
  ),
  defineState('diary-entry-missing-photo', SAMPLE, removePhotoFiles, openScanEntry),
  defineState(
    'diary-entry-gone',
    SAMPLE,
    openDiary,
    (page) => runSql(page, 'DELETE FROM diary_entry'),
    press(/^Six months done/),
  ),
  defineState('diary-editor-new', EMPTY, openNewEntry),
  defineState('diary-editor', SAMPLE, ...openScanEditor),
  defineState(
    'diary-editor-six-photos',
    SAMPLE,
    openDiary,
    press('Search'),
    fill('Search titles and text', 'picnic'),
    press(/^Picnic/),
    press('Edit'),
    reveal('Library'),
  ),
  defineState('diary-editor-photo-type', SAMPLE, ...openScanEditor, press(/^Type of photo 1/)),
  defineState('diary-editor-photo-removed', SAMPLE, ...openScanEditor, press('Remove photo 2')),
  defineState('diary-editor-adding-photos', SAMPLE, ...openScanEditor, stallImport, reveal('Adding 1 of 3')),
  defineState(
    'diary-editor-photo-failed',
    EMPTY,
    openNewEntry,
    fail(/^moveFile/),
    takePhoto,
    reveal('Try again'),
  ),
  defineState(
    'diary-editor-camera-denied',
    { ...EMPTY, fault: 'camera-denied' },
    openNewEntry,
    press('Camera'),
  ),
  defineState('diary-editor-invalid', EMPTY, openNewEntry, press('Save')),
  defineState(
    'diary-editor-too-long',
    EMPTY,
    openNewEntry,
    fill('Title', `${LONG_TITLE}, again`),
    fill('Text', LONG_BODY),
    press('Save'),
  ),
  defineState('diary-editor-draft-failed', EMPTY, openNewEntry, fail(/INSERT/), fill('Title', 'Two lines')),
  defineState(
    'diary-editor-save-failed',
    EMPTY,
    openNewEntry,
    fill('Title', 'Two lines'),
    fail(/INSERT/),
    press('Save'),
  ),
  defineState('diary-editor-resumed', SAMPLE, ...leaveDraft, press('Continue')),
  defineState(
    'diary-editor-conflict',
    SAMPLE,
    ...leaveDraft,
    changeRecords('UPDATE diary_entry SET updatedAt = date'),
    press('Continue'),
  ),
  defineState('diary-editor-discard', EMPTY, openNewEntry, fill('Title', 'Two lines'), press('Close')),
  defineState('diary-editor-delete', SAMPLE, ...openScanEditor, press('Delete entry')),
];
