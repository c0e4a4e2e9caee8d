import { buildSearchIndex, searchSummaries } from './diarySearch';

function searchEntry({ title = '', body = '' }, searchText) {
  const summary = {
    id: 'a',
    date: '2025-06-23',
    title,
    excerpt: 'The start',
    photoCount: 0,
    thumbnailFileName: null,
  };
  return searchSummaries([summary], buildSearchIndex([{ id: 'a', title, body }]), searchText);
}

it.each([
  ['case', 'ÉCHOGRAPHIE Живот', 'живот'],
  ['accents', 'Échographie', 'echo'],
  ['apostrophes', 'It’s a girl', "it's"],
  ['character width', 'Ｗｅｅｋ ２０', 'week 20'],
  ['word order', 'first little kick', ' kick  first '],
  ['word boundaries', '今日は赤ちゃんが動いた', '赤ちゃん'],
])('ignores %s', (_difference, body, searchText) => {
  expect(searchEntry({ body }, searchText)).toHaveLength(1);
});

it('matches one word in the title and another in the text', () => {
  expect(searchEntry({ title: 'Scan', body: 'She waved' }, 'scan waved')).toHaveLength(1);
});

it('needs every word', () => {
  expect(searchEntry({ body: 'She waved' }, 'she kicked')).toEqual([]);
});

it.each(['%', '_', '.*', '('])('treats %s as text', (searchText) => {
  expect(searchEntry({ body: 'She waved' }, searchText)).toEqual([]);
});

it('starts the excerpt three words before a late match', () => {
  const [match] = searchEntry({ body: 'One two three\nfour five six seven' }, 'six');

  expect(match.excerpt).toBe('…three four five six seven');
});
