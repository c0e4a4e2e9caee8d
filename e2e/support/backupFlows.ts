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
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

export async function downloadEpub(page) {
  await pressButton(page, /^Export diary as EPUB/);
  const path = await downloadFile(page, 'Make and share the book');
  await pressButton(page, 'Done');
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
