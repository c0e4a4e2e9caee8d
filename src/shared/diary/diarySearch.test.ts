import { parseSearchTerms } from '@/src/shared/search/foldText';
import { buildMatchExcerpt, buildSearchIndex, searchSummaries } from './diarySearch';

function indexEntry({ title = '', body = '' }) {
  return buildSearchIndex([{ id: 'a', title, body }]);
}

async function searchEntry(entry, searchText) {
  return searchSummaries([{ id: 'a' }], await indexEntry(entry), parseSearchTerms(searchText));
}

it('ignores the order of the words', async () => {
  expect(await searchEntry({ body: 'first little kick' }, ' kick  first ')).toEqual([{ id: 'a' }]);
});

it('matches one word in the title and another in the text', async () => {
  expect(await searchEntry({ title: 'Scan', body: 'She waved' }, 'scan waved')).toEqual([{ id: 'a' }]);
});

it('needs every word', async () => {
  expect(await searchEntry({ body: 'She waved' }, 'she kicked')).toEqual([]);
});

it.each(['%', '_', '.*', '('])('treats %s as text', async (searchText) => {
  expect(await searchEntry({ body: 'She waved' }, searchText)).toEqual([]);
});

describe('buildMatchExcerpt', () => {
  const entry = { title: 'Scan day', body: 'The scan took an hour,\nand at the very end she waved' };

  it('shows the word that the title lacks', async () => {
    expect(buildMatchExcerpt(await indexEntry(entry), 'a', parseSearchTerms('scan waved'))).toBe(
      '…at the very end she waved',
    );
  });

  it('shows the start of the text for a match in the title alone', async () => {
    expect(buildMatchExcerpt(await indexEntry(entry), 'a', parseSearchTerms('day'))).toBe(
      'The scan took an hour, and at the very end she waved',
    );
  });
});
