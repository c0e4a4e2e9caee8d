import { screen } from '@testing-library/react-native';
import { buildDiary, renderDiary } from '@/tests/support/diary';
import { pressButton, typeText } from '@/tests/support/renderApp';

async function searchDiary(searchText, ...entries) {
  await renderDiary(buildDiary(...entries));
  await pressButton('Search');
  await typeText('Search titles and text', searchText);
}

it('highlights the match as it was written, in the title and the text', async () => {
  await searchDiary('maly', { title: 'Mały kopniak', body: 'Nasz mały' }, { title: 'Picnic' });

  const matches = await screen.findAllByTestId('search-match');

  expect(matches.map(({ props }) => props.children)).toEqual(['Mały', 'mały']);
});

it('shows a late match in text without spaces', async () => {
  await searchDiary('赤ちゃん', { body: `${'あ'.repeat(400)}赤ちゃんが動いた` });

  expect(await screen.findByText('…ああああああああ赤ちゃんが動いた')).toBeOnTheScreen();
});

it('opens the entry of a result', async () => {
  await searchDiary('strasse', { title: 'Umzug', body: 'Die neue Straße' });

  await pressButton(/^Umzug,/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
