import { expect, test } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@/src/shared/hooks/useGuardedPress';
import {
  createFillStep,
  createHeadingStep,
  createPickStep,
  createScrollStep,
  createTabStep,
  runSteps,
} from './states/steps';
import { downloadBackup, downloadEpub } from './support/backupFlows';
import { createJpegFile, openNewEntry, pickFiles } from './support/diary';
import { translateLocators } from './support/japanese';
import { openPreview, tapTwice } from './support/preview';
import { restartPreview, runSql } from './support/storedRecords';

const waitForError = (page) => page.getByRole('alert').first().waitFor();
const createLaterLaunchStep = (today) => [restartPreview, (page) => openPreview(page, { today })];

function createDoubleTapStep(name) {
  return [(page) => tapTwice(page, name), (page) => page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS)];
}

async function takePhoto(page) {
  await pickFiles(page, 'Camera', await createJpegFile(page, { width: 640, height: 480 }));
  await page.getByText('1 of 6').waitFor();
}

const STAGES = {
  'Setup, first with a wrong year': [
    createPickStep(/^Due date/, '2026-10-10'),
    'Save',
    waitForError,
    createPickStep(/^Due date/, '2025-10-10'),
    createDoubleTapStep('Save'),
    createHeadingStep('Today'),
  ],
  'a weight, first without its decimal point': [
    createTabStep('Weights'),
    'Add',
    createFillStep('Your weight', '645'),
    'Save',
    waitForError,
    createFillStep('Your weight', '６４．５'),
    createDoubleTapStep('Save'),
    createHeadingStep('Weights'),
  ],
  'an entry across a kill': [
    openNewEntry,
    createFillStep('Title', 'はじめての胎動'),
    takePhoto,
    restartPreview,
    'Continue',
    createDoubleTapStep('Save'),
    createScrollStep('はじめての胎動'),
  ],
  'an appointment, after going back': [
    /^Add an appointment/,
    createFillStep('Title', 'Scan'),
    'Close',
    'Keep editing',
    'Save',
    'Remind me',
  ],
  'a contraction at term': [
    createLaterLaunchStep('2025-10-03'),
    'Contractions',
    createDoubleTapStep('Start a contraction'),
    restartPreview,
    'Contractions',
    'Back',
  ],
  'the birth': [
    /^Baby has arrived/,
    createFillStep('Name (optional)', 'Hana'),
    createFillStep('Birth weight (optional)', '3,240'),
    createDoubleTapStep('Save'),
    createHeadingStep('Hana'),
  ],
  'the book and a backup': ['Settings', downloadEpub, downloadBackup],
  'a second pregnancy': [
    createLaterLaunchStep('2027-01-10'),
    /^Start a new pregnancy/,
    createPickStep(/^Due date/, '2027-08-20'),
    createDoubleTapStep('Save'),
    createHeadingStep('Today'),
  ],
  'the first one, reopened': ['Settings', 'Earlier pregnancies', /^Hana/, createHeadingStep('Hana')],
};

for (const locale of ['en-IE', 'ja-JP']) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('a run from Setup to a second pregnancy stores each record once', async ({ page }) => {
      test.slow();
      if (locale === 'ja-JP') translateLocators(page);
      await openPreview(page, { today: '2025-06-25' });

      for (const [title, steps] of Object.entries(STAGES))
        await test.step(title, () => runSteps(page, steps));

      const countRows = (table) => `(SELECT count(*) FROM ${table}) AS ${table}`;
      const expectedCounts = {
        pregnancy: 2,
        weight_record: 1,
        diary_entry: 1,
        diary_photo: 1,
        diary_draft: 0,
        clinic_appointment: 1,
        contraction: 1,
        baby: 1,
      };
      expect(await runSql(page, `SELECT ${Object.keys(expectedCounts).map(countRows)}`)).toEqual([
        expectedCounts,
      ]);
    });
  });
}
