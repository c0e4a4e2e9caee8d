import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { pressButton } from './preview';

export async function openSettingsRow(page, name) {
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', { name }).waitFor({ timeout: 90_000 });
}

/** Presses the button `name` and returns the path of the file that the browser downloads. */
async function downloadFile(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    pressButton(page, name),
  ]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Makes the book from Settings, and returns there. */
async function downloadBook(page, buttonName) {
  await pressButton(page, /^Your book/);
  const path = await downloadFile(page, buttonName);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  return path;
}

export function downloadEpub(page) {
  return downloadBook(page, 'E-book (EPUB)');
}

/** Prints the HTML that a phone's printer would get, and returns the path of the PDF. */
export async function downloadPdf(page) {
  const htmlPath = await downloadBook(page, 'PDF to print');
  const path = htmlPath.replace(/\.html$/, '');
  const printPage = await page.context().newPage();
  await printPage.setContent(readFileSync(htmlPath, 'utf8'));
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return path;
}

export async function downloadBackup(page) {
  await pressButton(page, /^Full backup/);
  const path = await downloadFile(page, 'Save to Files');
  await pressButton(page, 'Done');
  return path;
}

/** `file` is a path, or a name with a buffer. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await chooser.setFiles(file);
}

export function buildUpload(buffer) {
  return { name: 'x.pregbackup', mimeType: 'application/octet-stream', buffer };
}

export async function restoreFromSetup(page, file) {
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, file);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');
  await waitForHeading(page, 'Today');
}
