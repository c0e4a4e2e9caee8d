import { screen, waitFor } from '@testing-library/react-native';
import { buildDraft } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  buildDiary,
  buildImage,
  killAndRelaunch,
  openEditor,
  pickImages,
  readStoredImages,
  renderDiary,
  renderNewEntry,
  saveEntry,
  waitForEditorClosed,
} from '@/tests/support/diary';
import {
  openTab,
  pickValue,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '@/tests/support/renderApp';

describe('after a kill', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    await pickImages(services, 'Camera', buildImage());
    await typeText('Text', 'Half a thou');
    await killAndRelaunch(services);
  });

  it('offers the draft at launch, and saves its text and photo', async () => {
    await pressButton('Continue');
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ body: 'Half a thou' }]);
    expect(await readStoredImages(services)).toMatchObject([{ subject: 'a scan' }]);
  });

  it('opens the draft from its row in the Diary', async () => {
    await openTab('Diary');

    await pressButton(/^Continue your draft/);

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Half a thou');
  });

  it.each([
    ['saved', ['Save']],
    ['discarded', ['Close', 'Discard']],
  ])('lists no draft once it is %s', async (_outcome, buttonNames) => {
    await openTab('Diary');
    await pressButton(/^Continue your draft/);

    for (const name of buttonNames) await pressButton(name);

    await waitForEditorClosed();
    await waitFor(() => expect(screen.queryByText('Continue your draft')).toBeNull());
  });
});

it('resumes the draft of a stored entry from its Edit button', async () => {
  const services = await renderDiary(buildDiary({ title: 'Kicks' }));
  await openEditor('Kicks');
  await typeText('Text', 'Edited');
  await killAndRelaunch(services);

  await openTab('Diary');
  await openEditor('Kicks');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Edited');
});

describe('leaving the editor', () => {
  it('asks first when there are changes', async () => {
    await renderNewEntry();
    await typeText('Title', 'Kicks');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kicks');
  });

  it('neither asks nor leaves a draft after a canceled camera', async () => {
    const services = await renderNewEntry();
    await pickImages(services, 'Camera');

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
  });
});

describe('a kept draft', () => {
  let services;

  beforeEach(async () => {
    services = await renderNewEntry();
    await typeText('Title', 'Unfinished');
    await pickImages(services, 'Camera', buildImage());
    await pressControl('checkbox', /^Leave out of the book/);
    await pressButton('Close');
    await pressButton('Keep draft');
    await waitForEditorClosed();
  });

  it('stays while another entry is written and saved', async () => {
    await pressButton('Add');
    await typeText('Text', 'Another');
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ title: '', body: 'Another' }]);
    expect(screen.getByRole('button', { name: /^Continue your draft, .*Unfinished/ })).toBeOnTheScreen();
  });

  it('is saved later with its photo, still left out of the book', async () => {
    await pressButton(/^Continue your draft, .*Left out of the book$/);
    await saveEntry();

    expect((await readStoredRecords(services)).entries).toMatchObject([{ isExcludedFromBook: 1 }]);
    expect(await readStoredImages(services)).toMatchObject([{ subject: 'a scan' }]);
  });
});

it('stores no draft for a new entry that has only a date', async () => {
  const services = await renderNewEntry();

  await pickValue(/^Date,/, '2025-06-01');
  await killAndRelaunch(services);

  expect((await readStoredRecords(services)).drafts).toEqual([]);
});

it('lists no empty draft that version 1 stored', async () => {
  await renderDiary(buildRecordSet({ drafts: [buildDraft({ body: '' })] }));

  expect(await screen.findByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
});

it('does not offer a week-old draft at launch', async () => {
  await renderApp({
    records: buildRecordSet({ drafts: [buildDraft({ updatedAt: '2025-06-18T12:00:00.000Z' })] }),
  });

  await openTab('Diary');

  await screen.findByText('Continue your draft');
  expect(screen.queryByText('You have an unsaved diary entry.')).toBeNull();
});
