import fs from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { v4 as createUuid } from 'uuid';
import { createDeviceFileSystem } from '@/src/device/deviceFileSystem';
import { createDevicePhotoServices } from '@/src/device/devicePhotoServices';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { saveEntry } from '@/tests/support/diary';
import {
  createSeededServices,
  launchApp,
  openTab,
  pressButton,
  readStoredRecords,
  typeText,
} from '@/tests/support/renderApp';
import { CACHE_URI, createFile, listFileNames, resetMockFileSystem } from './support/mockFileSystem';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const PHOTO_BYTES = fs.readFileSync(path.join(__dirname, '../fixtures/version1/photo.jpg'));
const PICKER_DIRECTORY_URI = `${CACHE_URI}/ImagePicker`;
const CAMERA_OUTPUT_URI = `${PICKER_DIRECTORY_URI}/camera.jpg`;

let services;

/** Acts as the manipulator's native context. Its output has the bytes of `sourceUri`. */
function createManipulatorContext(sourceUri, size = { width: 4032, height: 3024 }) {
  async function saveAsync() {
    const uri = `${CACHE_URI}/ImageManipulator/${createUuid()}.jpg`;
    createFile(uri, await new File(sourceUri).bytes());
    return { uri, ...size };
  }
  return {
    resize: (newSize) => createManipulatorContext(sourceUri, newSize),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

function createPickerResult(...fileNames) {
  const assets = fileNames.map((fileName) => ({ uri: `${PICKER_DIRECTORY_URI}/${fileName}` }));
  for (const { uri } of assets) createFile(uri, PHOTO_BYTES);
  return { canceled: false, assets };
}

/** Starts the app with new adapters, as a new JavaScript runtime does. */
async function launchRuntime(baseServices) {
  const fileSystem = createDeviceFileSystem();
  services = { ...baseServices, ...createDevicePhotoServices(fileSystem), fileSystem };
  await launchApp(services);
}

/** Android mounts the root of a new activity with the same adapters. */
async function remountRoot() {
  screen.unmount();
  await launchApp(services);
}

async function readStoredPhotoSizes() {
  const { photos } = await readStoredRecords(services);
  return photos.map(({ fileName }) => new File(getPhotoUri(services.fileSystem, fileName)).size);
}

beforeEach(async () => {
  resetMockFileSystem();
  globalThis.expo.reloadAppAsync = jest.fn();
  launchCameraAsync.mockReset();
  launchImageLibraryAsync.mockReset();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  await launchRuntime(await createSeededServices());
  await openTab('Diary');
  await pressButton('Add');
  await typeText('Text', 'Before the picker');
});

it('stores the photos from the library, and deletes the picked originals', async () => {
  launchImageLibraryAsync.mockImplementation(async () => createPickerResult('a.heic', 'b.jpg'));

  await pressButton('Library');
  await screen.findByText('2 of 6');
  await saveEntry();

  expect(await readStoredPhotoSizes()).toEqual([PHOTO_BYTES.length, PHOTO_BYTES.length]);
  expect(listFileNames(PICKER_DIRECTORY_URI)).toEqual([]);
});

it('does not reload when the root mounts after a finished pick', async () => {
  launchCameraAsync.mockImplementation(async () => createPickerResult('a.jpg'));
  await pressButton('Camera');
  await screen.findByText('1 of 6');

  await remountRoot();

  await screen.findByRole('button', { name: 'Continue' });
  expect(globalThis.expo.reloadAppAsync).not.toHaveBeenCalled();
});

describe('when Android destroys the activity during a pick', () => {
  async function abandonPick(buttonName, launchPicker) {
    launchPicker.mockReturnValue(new Promise(() => {}));
    await pressButton(buttonName);
    await waitFor(() => expect(launchPicker).toHaveBeenCalled());
  }

  /** The reload cancels the native camera call, whose `finally` block deletes its output file. */
  async function waitForReload() {
    await waitFor(() => expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1));
    const cameraOutput = new File(CAMERA_OUTPUT_URI);
    if (cameraOutput.exists) cameraOutput.delete();
    screen.unmount();
    await launchRuntime(services);
  }

  it('reloads, and returns the camera’s photo to its draft', async () => {
    await abandonPick('Camera', launchCameraAsync);
    createFile(CAMERA_OUTPUT_URI, PHOTO_BYTES);

    await remountRoot();
    await waitForReload();
    await screen.findByText('1 of 6');
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ body: 'Before the picker' }]);
    expect(await readStoredPhotoSizes()).toEqual([PHOTO_BYTES.length]);
  });

  it('reloads, and offers the draft after a library pick', async () => {
    await abandonPick('Library', launchImageLibraryAsync);

    await remountRoot();
    await waitForReload();
    await pressButton('Continue');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Before the picker');
  });
});
