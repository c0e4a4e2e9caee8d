import { screen } from '@testing-library/react-native';
import { buildFullRecordSet } from './archives';
import { pressButton, renderApp, typeText } from './renderApp';

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Opens a row of Settings from Today. */
export async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Picks `bytes` on the open Restore screen. */
export async function chooseFile(services, bytes) {
  services.documentsToPick.push(bytes);
  await pressButton('Choose a file');
}

/** Deletes all data from the open Settings screen. */
export async function confirmDeleteAll() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

/** Holds every later call of `fileSystem[method]` until the returned function is called. */
export function pauseFileSystem({ fileSystem }, method) {
  const callMethod = fileSystem[method];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  fileSystem[method] = (...parameters) => resumed.then(() => callMethod(...parameters));
  return resume;
}

export function listFileUris({ fileSystem }) {
  return [...fileSystem.files.keys()];
}

/** Picks `bytes` on a phone that has records of its own. */
export async function chooseFileFromSettings(bytes, records = buildFullRecordSet()) {
  const services = await renderApp({ records });
  await openSettingsRow(/^Restore from a file/);
  await chooseFile(services, bytes);
  return services;
}
