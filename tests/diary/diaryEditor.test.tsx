import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SPECIAL_CHARACTER_TEXT } from '@/tests/support/archives';
import { buildDiaryPhoto, buildDraft } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  buildDiary,
  listPhotoFileNames,
  openEditor,
  openEntry,
  renderDiary,
  renderNewEntry,
  saveEntry,
  waitForEditorClosed,
} from '@/tests/support/diary';
import { pickValue, pressButton, readStoredRecords, typeText } from '@/tests/support/renderApp';

async function readEntries(services) {
  return (await readStoredRecords(services)).entries;
}

describe('a new entry', () => {
  it('is dated today', async () => {
    const services = await renderNewEntry({ today: '2025-05-01' });

    await typeText('Title', 'Kicks');
    await saveEntry();

    expect(await readEntries(services)).toMatchObject([{ date: '2025-05-01', title: 'Kicks', body: '' }]);
  });

  describe('after day 330', () => {
    beforeEach(() => renderNewEntry({ today: '2026-03-01' }));

    it('starts with no date, and names the range', () => {
      expect(screen.getByRole('button', { name: 'Date, Choose a date' })).toBeOnTheScreen();
      expect(screen.getByText('Choose a date between Dec 20, 2024 and Nov 29, 2025.')).toBeOnTheScreen();
    });

    it('refuses Save until the user picks a date', async () => {
      await typeText('Title', 'Later');

      await pressButton('Save');

      expect(await screen.findByText(/^Choose a date between/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Later');
    });
  });

  it('offers no date outside the allowed range', async () => {
    await renderNewEntry();

    await pickValue(/^Date,/, '2024-12-19');

    expect(screen.getByText('Wed, Jun 25, 2025')).toBeOnTheScreen();
  });

  it('needs a title, text or a photo', async () => {
    await renderNewEntry();
    await typeText('Text', ' \n');

    await pressButton('Save');

    expect(await screen.findByText('Add a title, a few words or a photo.')).toBeOnTheScreen();
  });

  it('drops that message once a title is typed', async () => {
    await renderNewEntry();
    await pressButton('Save');
    await screen.findByText('Add a title, a few words or a photo.');

    await typeText('Title', 'K');

    await waitFor(() => expect(screen.queryByText('Add a title, a few words or a photo.')).toBeNull());
  });

  it.each([
    ['Title', 81, '81 / 80', '1 character too long. The limit is 80.'],
    ['Text', 5002, '5,002 / 5,000', '2 characters too long. The limit is 5,000.'],
  ])('keeps and refuses %s over its limit', async (label, length, counter, message) => {
    await renderNewEntry();
    await typeText(label, '👶'.repeat(length));

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText(counter)).toBeOnTheScreen();
  });

  it.each([
    [63, 0],
    [64, 1],
  ])('shows for a title of %i characters %i counter', async (length, expectedCount) => {
    await renderNewEntry();

    await typeText('Title', 'a'.repeat(length));

    expect(screen.queryAllByText(/ \/ (80|5,000)$/)).toHaveLength(expectedCount);
  });

  it('stores text exactly, without NUL and lone surrogates', async () => {
    const services = await renderNewEntry();

    await typeText('Text', `\0'); DROP TABLE diary_entry; --\ud83d${SPECIAL_CHARACTER_TEXT} `);
    await saveEntry();

    expect((await readEntries(services))[0].body).toBe(
      `'); DROP TABLE diary_entry; --${SPECIAL_CHARACTER_TEXT} `,
    );
  });

  it('is stored once after a double tap on Save', async () => {
    const services = await renderNewEntry();
    await typeText('Title', 'Kicks');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForEditorClosed();
    expect(await readEntries(services)).toHaveLength(1);
  });
});

describe('a stored entry', () => {
  it('shows its change in the list after Save', async () => {
    await renderDiary(buildDiary({ title: 'Kicks' }));
    await openEditor('Kicks');

    await typeText('Title', 'Hiccups');
    await saveEntry();

    expect(await screen.findByRole('button', { name: /^Hiccups, 24 weeks/ })).toBeOnTheScreen();
  });

  it('keeps createdAt and gets a new updatedAt', async () => {
    const services = await renderDiary(buildDiary({ title: 'Kicks' }));
    await openEditor('Kicks');

    await typeText('Text', 'More');
    await saveEntry();

    expect(await readEntries(services)).toMatchObject([
      { createdAt: '2025-06-01T08:00:00.000Z', updatedAt: expect.stringMatching(/^2025-06-25T12/) },
    ]);
  });

  it('keeps updatedAt when nothing changed', async () => {
    const records = buildDiary({ title: 'Kicks' });
    const services = await renderDiary(records);
    await openEditor('Kicks');

    await saveEntry();

    expect(await readEntries(services)).toEqual(records.entries);
  });

  it('stays editable outside the allowed range', async () => {
    const services = await renderDiary(buildDiary({ title: 'Early', date: '2024-11-01' }));
    await openEditor('Early');

    await typeText('Text', 'More');
    await saveEntry();

    expect(await readEntries(services)).toMatchObject([{ date: '2024-11-01', body: 'More' }]);
  });

  it('is deleted with its photo files after a confirmation', async () => {
    const records = buildDiary(
      { title: 'Kicks', kinds: ['belly', 'other'] },
      { title: 'Scan', kinds: ['ultrasound'] },
    );
    const services = await renderDiary(records);
    await openEditor('Kicks');

    await pressButton('Delete entry');
    await pressButton('Delete');

    await screen.findByRole('button', { name: /^Scan,/ });
    expect(await readStoredRecords(services)).toMatchObject({
      entries: [{ title: 'Scan' }],
      photos: [records.photos[2]],
    });
    await waitFor(() => expect(listPhotoFileNames(services)).toEqual([records.photos[2].fileName]));
  });

  it('is kept when the confirmation is canceled', async () => {
    const services = await renderDiary(buildDiary({ title: 'Kicks' }));
    await openEditor('Kicks');

    await pressButton('Delete entry');
    await pressButton('Cancel');

    expect(await readEntries(services)).toHaveLength(1);
  });
});

it('advances updatedAt of an edited entry after the clock was set back', async () => {
  const services = await renderDiary(buildDiary({ title: 'Kicks', updatedAt: '2025-06-25T15:00:00.000Z' }));
  await openEditor('Kicks');
  await typeText('Text', 'Edited');

  await saveEntry();

  expect((await readStoredRecords(services)).entries[0].updatedAt).toBe('2025-06-25T15:00:00.001Z');
});

it('says beside Save that seven photos are too many', async () => {
  const photos = Array.from({ length: 7 }, () => buildDiaryPhoto({}));
  await renderDiary(buildRecordSet({ drafts: [buildDraft({ photos })] }));
  await pressButton(/^Continue your draft/);

  await pressButton('Save');

  const message = await screen.findByText('An entry holds up to 6 photos. Remove some to save.');
  expect(screen.getByTestId('save-footer')).toContainElement(message);
});

it('aligns each paragraph of a saved entry by its own script', async () => {
  await renderDiary(buildDiary({ title: 'Two lines', body: 'Hello\nمرحبا' }));

  await openEntry('Two lines');

  expect(await screen.findByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  expect(screen.getByText('Hello')).toHaveStyle({ writingDirection: 'ltr', textAlign: 'left' });
});
