import { screen } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildWeightRecord } from '@/tests/support/builders';
import { buildImage, pickImages, renderNewEntry } from '@/tests/support/diary';
import { failOperations, pressButton, renderApp, typeText } from '@/tests/support/renderApp';
import { openWeightsTab } from '@/tests/support/weightSteps';

function rejectOnce(object, method) {
  jest.spyOn(object, method).mockRejectedValueOnce(new Error('injected failure'));
}

function breakOperations({ disk }, pattern) {
  disk.beforeOperation = ({ description }) => {
    if (pattern.test(description)) throw new TypeError('injected failure');
  };
}

async function sendReports({ crashEndpoint, emitReconnect }) {
  emitReconnect();
  await new Promise((resolve) => setTimeout(resolve));
  return crashEndpoint.receivedBodies;
}

async function saveWeightWith(injectFailure) {
  const services = await openWeightsTab();
  await pressButton('Add');
  await typeText('Your weight', '61');
  injectFailure(services, /INSERT/);
  await pressButton('Save');
  await screen.findByText(/^This couldn’t be saved/);
  return services;
}

describe('a failed save', () => {
  it.each([
    ['a full disk', failOperations, /Your phone is out of space/],
    ['a defect', breakOperations, /Something went wrong in Tenmoon/],
  ])('names %s as its cause', async (_, injectFailure, expectedText) => {
    await saveWeightWith(injectFailure);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['a full disk', failOperations, 0],
    ['a defect', breakOperations, 1],
  ])('after %s queues the right number of crash reports', async (_, injectFailure, expectedCount) => {
    expect(await sendReports(await saveWeightWith(injectFailure))).toHaveLength(expectedCount);
  });
});

it('calls a failed deletion a deletion', async () => {
  const services = await openWeightsTab({ weights: [buildWeightRecord()] });
  await pressButton(/^60.0 kg, Monday/);
  breakOperations(services, /DELETE/);

  await pressButton('Delete weight');

  expect(await screen.findByText(/^This couldn’t be deleted/)).toBeOnTheScreen();
});

it('names a corrupt image', async () => {
  const services = await renderNewEntry();

  await pickImages(services, 'Library', buildImage({ width: 0 }));

  expect(screen.getByText(/It is damaged, or in a format/)).toBeOnTheScreen();
});

it('names a failed camera', async () => {
  const services = await renderNewEntry();
  rejectOnce(services.photoPicker, 'pickPhotos');

  await pressButton('Camera');

  expect(await screen.findByText(/^The camera didn’t deliver/)).toBeOnTheScreen();
});

it.each([
  ['shareSheet', 'shareFile', /^Full backup/, 'Share', 'Sharing didn’t work'],
  ['directoryPicker', 'pickDirectory', /^Full backup/, 'Save to Files', 'The folder didn’t open'],
  ['documentPicker', 'pickDocument', /^Restore from/, 'Choose a file', 'The file didn’t open'],
])('names a failed %s', async (service, method, rowName, buttonName, expectedHeading) => {
  const services = await renderApp();
  rejectOnce(services[service], method);
  await openSettingsRow(rowName);

  await pressButton(buttonName);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});
