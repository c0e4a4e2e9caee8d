import { parseSearchTerms } from '@/src/shared/search/foldText';
import { buildMatchExcerpt, buildSearchIndex, searchSummaries } from './diarySearch';

function indexEntry({ title = '', body = '' }) {
  return buildSearchIndex([{ id: 'a', title, body }]);
}

function searchEntry(entry, searchText) {
  return searchSummaries([{ id: 'a' }], indexEntry(entry), parseSearchTerms(searchText));
}

it('ignores the order of the words', () => {
  expect(searchEntry({ body: 'first little kick' }, ' kick  first ')).toEqual([{ id: 'a' }]);
});

it('matches one word in the title and another in the text', () => {
  expect(searchEntry({ title: 'Scan', body: 'She waved' }, 'scan waved')).toEqual([{ id: 'a' }]);
});

it('needs every word', () => {
  expect(searchEntry({ body: 'She waved' }, 'she kicked')).toEqual([]);
});

it.each(['%', '_', '.*', '('])('treats %s as text', (searchText) => {
  expect(searchEntry({ body: 'She waved' }, searchText)).toEqual([]);
});

describe('buildMatchExcerpt', () => {
  const index = indexEntry({
    title: 'Scan day',
    body: 'The scan took an hour,\nand at the very end she waved',
  });

  it('shows the word that the title lacks', () => {
    expect(buildMatchExcerpt(index, 'a', parseSearchTerms('scan waved'))).toBe('…at the very end she waved');
  });

  it('shows the start of the text for a match in the title alone', () => {
    expect(buildMatchExcerpt(index, 'a', parseSearchTerms('day'))).toBe(
      'The scan took an hour, and at the very end she waved',
    );
  });
});
