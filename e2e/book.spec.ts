import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { downloadEpub, downloadPdf, restoreFromSetup } from './support/backupFlows';
import { openPreview, pressButton } from './support/preview';
import { restartPreview, runSql } from './support/storedRecords';

const FIXTURE_PATH = 'tests/fixtures/version1/backup.pregbackup';
const EPUBCHECK_PATH = process.env.EPUBCHECK_PATH ?? '/usr/share/java/epubcheck.jar';

function runCommand(command, ...parameters) {
  return execFileSync(command, parameters, { encoding: 'utf8', maxBuffer: 100e6 });
}

function runEpubcheck(path) {
  return runCommand('java', '-jar', EPUBCHECK_PATH, '--failonwarnings', path);
}

function readPdfText(path) {
  return runCommand('pdftotext', path, '-');
}

async function openSettings(page, scenario, ...statements) {
  await openPreview(page, { scenario });
  for (const statement of statements) await runSql(page, statement);
  if (statements.length > 0) await restartPreview(page);
  await pressButton(page, 'Settings');
}

const SET_DEDICATION = `INSERT INTO book_design
  SELECT id || ':book', id, '', 'For Grandma', NULL, 0, NULL, 0, 0, createdAt, updatedAt FROM pregnancy`;

test('epubcheck accepts a book with every kind of page', async ({ page }) => {
  await openSettings(page, 'born', SET_DEDICATION);

  expect(runEpubcheck(await downloadEpub(page))).toContain('No errors or warnings detected');
});

test('epubcheck accepts a book with markup, emoji and control characters', async ({ page }) => {
  await openPreview(page);
  await restoreFromSetup(page, FIXTURE_PATH);
  await pressButton(page, 'Settings');

  expect(runEpubcheck(await downloadEpub(page))).toContain('No errors or warnings detected');
});

test('the EPUB has a JPEG cover', async ({ page }) => {
  await openSettings(page, 'sample');

  const cover = execFileSync('unzip', ['-p', await downloadEpub(page), 'EPUB/cover.jpg']);

  expect([...cover.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test('the PDF has A5 pages', async ({ page }) => {
  await openSettings(page, 'born', SET_DEDICATION);

  expect(runCommand('pdfinfo', await downloadPdf(page))).toMatch(/Page size:.*\(A5\)/);
});

test('the PDF has the diary’s text in any script', async ({ page }) => {
  const body = 'Ждём тебя\n赤ちゃんが動いた\n우리 아기\n<b>3 & more</b>';
  await openSettings(page, 'sample', `UPDATE diary_entry SET body = '${body}' WHERE date = '2025-06-23'`);

  const lines = readPdfText(await downloadPdf(page)).split('\n');

  expect(lines).toEqual(expect.arrayContaining(body.split('\n')));
});

test('neither file has a trace of a left-out entry, a weight or a phone number', async ({ page }) => {
  await openSettings(
    page,
    'sample',
    `UPDATE diary_entry SET title = 'Confidential', body = 'Confidential', isExcludedFromBook = 1
     WHERE date = '2025-06-23'`,
    `UPDATE diary_entry SET title = 'Shareable' WHERE NOT isExcludedFromBook`,
    `UPDATE weight_record SET value = 77.713 WHERE subject = 'mother'`,
    'UPDATE pregnancy SET prePregnancyWeightKg = 77.713',
    `INSERT OR REPLACE INTO clinic_contact (id, pregnancyId, name, phoneNumber, createdAt, updatedAt)
     SELECT id || ':clinic', id, '', '555 0142', createdAt, updatedAt FROM pregnancy`,
  );

  const epubText = runCommand('unzip', '-p', await downloadEpub(page), '-x', '*.jpg', '*.ttf', '*.svg');
  const pdfText = readPdfText(await downloadPdf(page));

  for (const text of [epubText, pdfText]) {
    expect(text).toContain('Shareable');
    expect(text).not.toMatch(/Confidential|77\.713|77\.7 kg|555 0142/);
  }
});
