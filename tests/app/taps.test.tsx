import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { encodeFakeImage } from '@/dev/fakes/fakePhotoServices';
import { findHeading } from '@/tests/support/backupFlows';
import { buildAppointment, buildWeightRecord } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  buildDiary,
  buildImage,
  listAccessibleNames,
  openEditor,
  renderDiary,
  renderNewEntry,
  saveEntry,
} from '@/tests/support/diary';
import {
  createSeededServices,
  launchApp,
  openTab,
  pressButton,
  readStoredRecords,
  renderApp,
  restartApp,
  typeText,
} from '@/tests/support/renderApp';
import { openWeightsTab } from '@/tests/support/weightSteps';

let timestamp = 0;

/** Presses the button `name` at one fixed screen position, `delayMs` after the previous such press. */
async function tapButton(name, delayMs = 1000) {
  timestamp += delayMs;
  const event = { nativeEvent: { pageX: 100, pageY: 700, timestamp } };
  await fireEventAsync.press(await screen.findByRole('button', { name }), event);
}

async function openEditorWithPhotos() {
  const services = await renderDiary(buildDiary({ title: 'Scan', kinds: ['ultrasound', 'belly', 'other'] }));
  await openEditor('Scan');
  return services;
}

describe('a double tap', () => {
  it('does not reach the dialog that its first tap opened', async () => {
    await openEditorWithPhotos();

    await tapButton('Delete entry');
    await tapButton('Delete', 200);

    expect(screen.getByRole('heading', { name: 'Delete this entry?' })).toBeOnTheScreen();
  });

  it('does not remove the photo that moved under the finger', async () => {
    await openEditorWithPhotos();

    await tapButton('Remove photo 1');
    await tapButton('Remove photo 1', 200);

    expect(screen.getByText('2 of 6')).toBeOnTheScreen();
  });

  it('counts twice on one stepper button', async () => {
    await renderApp();
    await openTab('Calendar');
    await pressButton('Week');

    await tapButton('More weeks');
    await tapButton('More weeks', 200);

    expect(screen.getByText('Week 26 begins')).toBeOnTheScreen();
  });
});

it('takes a deliberate second tap at the same position', async () => {
  await openEditorWithPhotos();

  await tapButton('Remove photo 1');
  await tapButton('Remove photo 1', 600);

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

it('keeps Add mounted while the Diary loads', async () => {
  const services = await createSeededServices({ records: buildDiary({ title: 'Scan' }) });
  const { storage } = await launchApp(services);
  let finishLoading;
  void storage.runOperation(() => new Promise((resolve) => (finishLoading = resolve)));
  await openTab('Diary');
  const addButton = screen.getByRole('button', { name: 'Add' });
  finishLoading();
  await screen.findByText('Mon, Jun 23');

  await fireEventAsync.press(addButton);

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

describe('Undo', () => {
  it('returns every photo of a run to its position', async () => {
    await openEditorWithPhotos();
    await pressButton('Remove photo 1');
    await pressButton('Remove photo 1');

    await pressButton('Undo');

    await screen.findByText('3 of 6');
    expect(listAccessibleNames('button', /^Type of photo/)).toEqual([
      'Type of photo 1, Ultrasound',
      'Type of photo 2, Belly',
      'Type of photo 3, Other',
    ]);
  });

  it('returns every weight of a run', async () => {
    const weights = [buildWeightRecord({ value: 61 }), buildWeightRecord({ value: 62 })];
    const services = await openWeightsTab({ weights });
    for (const name of [/^61.0 kg, Monday/, /^62.0 kg, Monday/]) {
      await pressButton(name);
      await pressButton('Delete weight');
    }
    await screen.findByText('2 weights deleted');

    await pressButton('Undo');

    await waitFor(async () => expect((await readStoredRecords(services)).weights).toEqual(weights));
  });

  it('returns every appointment of a run', async () => {
    const appointments = [
      buildAppointment({ title: 'Midwife' }),
      buildAppointment({ title: 'Scan', date: '2025-07-05' }),
    ];
    const services = await renderApp({ records: buildRecordSet({ appointments }) });
    for (const name of [/^Midwife/, /^Scan/]) {
      await pressButton(name);
      await pressButton('Delete appointment');
    }
    await screen.findByText('2 appointments deleted');

    await pressButton('Undo');

    await waitFor(async () => expect((await readStoredRecords(services)).appointments).toEqual(appointments));
  });
});

describe('the toast of an unsaved entry', () => {
  beforeEach(async () => {
    const services = await renderNewEntry();
    await typeText('Text', 'Half a thought');
    await restartApp(services);
    await screen.findByText('You have an unsaved diary entry.');
  });

  it('does not follow the user into another screen', async () => {
    await pressButton('Weight, Add');

    await findHeading('New weight');
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText('You have an unsaved diary entry.')).toBeNull();
  });
});

it('returns from a saved entry to the form beneath it', async () => {
  const services = await createSeededServices();
  let deliverPhotos;
  services.photoPicker.getPendingPhotoUris = () => new Promise((resolve) => (deliverPhotos = resolve));
  await launchApp(services);
  await pressButton('Weight, Add');
  await typeText('Your weight', '61');
  services.fileSystem.writeFile('file:///cache/pending.jpg', encodeFakeImage(buildImage()));
  deliverPhotos(['file:///cache/pending.jpg']);
  await screen.findByText('1 of 6');

  await saveEntry();

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('61');
});
