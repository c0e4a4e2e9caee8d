import { screen } from '@testing-library/react-native';
import { buildDiary, openEditor, openEntry, renderDiary, saveEntry } from '@/tests/support/diary';
import { pressButton, pressControl, readStoredRecords } from '@/tests/support/renderApp';

it.each([
  [0, 1],
  [1, 0],
])('changes isExcludedFromBook from %i to %i in the editor', async (storedFlag, expectedFlag) => {
  const services = await renderDiary(buildDiary({ title: 'Private', isExcludedFromBook: storedFlag }));
  await openEditor('Private');

  await pressControl('checkbox', /^Leave out of the book/);
  await saveEntry();

  expect((await readStoredRecords(services)).entries).toMatchObject([{ isExcludedFromBook: expectedFlag }]);
});

describe('an entry that is left out of the book', () => {
  beforeEach(() => renderDiary(buildDiary({ title: 'Private', isExcludedFromBook: 1 })));

  it('says so in the list', async () => {
    expect(
      await screen.findByRole('button', { name: /^Private, .*, Left out of the book$/ }),
    ).toBeOnTheScreen();
  });

  it('says so when opened', async () => {
    await openEntry('Private');

    expect(await screen.findByText('Left out of the book')).toBeOnTheScreen();
  });
});

it('opens the book from the Diary’s header', async () => {
  await renderDiary(buildDiary({}));

  await pressButton('Your book');

  expect(await screen.findByRole('heading', { name: 'Your book' })).toBeOnTheScreen();
});
