import { screen, waitFor } from '@testing-library/react-native';
import { readFakeImage } from '@/dev/fakes/fakePhotoServices';
import { getPhotoDirectoryUri, getPhotoUri } from '@/src/shared/diary/photoFiles';
import { buildDiaryEntry, buildDiaryPhoto } from './builders';
import { buildRecordSet } from './buildRecordSet';
import { launchApp, openTab, pressButton, readStoredRecords, renderApp } from './renderApp';

export function buildImage(overrides = {}) {
  return { width: 4032, height: 3024, subject: 'a scan', location: '51.5,-0.1', ...overrides };
}

/** Each of `entryFields` is an entry, whose `kinds` lists the types of its photos. */
export function buildDiary(...entryFields) {
  const entries = entryFields.map(({ kinds, ...fields }) => buildDiaryEntry(fields));
  const photos = entries.flatMap(({ id }, index) =>
    (entryFields[index].kinds ?? []).map((kind, order) => buildDiaryPhoto({ entryId: id, kind, order })),
  );
  return buildRecordSet({ entries, photos });
}

export async function renderDiary(records, options = {}) {
  const services = await renderApp({ records, ...options });
  await openTab('Diary');
  return services;
}

export async function renderNewEntry(options) {
  const services = await renderDiary(undefined, options);
  await pressButton('Add');
  await screen.findByLabelText('Title');
  return services;
}

export function openEntry(title) {
  return pressButton(new RegExp(`^${title},`));
}

export async function openEditor(title) {
  await openEntry(title);
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

/** Presses "Camera" or "Library", picks `images`, and waits for the import to end. */
export async function pickImages(services, buttonName, ...images) {
  services.photoState.selection = images;
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Save', disabled: false });
}

/** A killed process runs no unmount effects, so the database closes, and the files return, before the next launch. */
export async function killAndRelaunch(services) {
  const { fileSystem } = services;
  const cachedFiles = listCacheUris(services).map((uri) => [uri, fileSystem.files.get(uri)]);
  services.sqlite.simulateProcessKill();
  screen.unmount();
  for (const [uri, bytes] of cachedFiles) {
    fileSystem.createDirectory(uri.slice(0, uri.lastIndexOf('/')));
    fileSystem.writeFile(uri, bytes);
  }
  await launchApp(services);
}

export function waitForEditorClosed() {
  return waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
}

export async function saveEntry() {
  await pressButton('Save');
  await waitForEditorClosed();
}

export function listPhotoFileNames({ fileSystem }) {
  return fileSystem.listDirectory(getPhotoDirectoryUri(fileSystem)).sort();
}

export function listCacheUris({ fileSystem }) {
  return [...fileSystem.files.keys()].filter((uri) => uri.startsWith(fileSystem.cacheDirectoryUri));
}

/** Returns the content of each stored photo that came through the fake picker. */
export async function readStoredImages(services) {
  const { fileSystem } = services;
  const { photos } = await readStoredRecords(services);
  return Promise.all(
    photos.map(({ fileName }) => readFakeImage(fileSystem, getPhotoUri(fileSystem, fileName))),
  );
}

export function listAccessibleNames(role, name) {
  return screen
    .getAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
