import { foldText, parseSearchTerms } from './foldText';
import { buildExcerpt, splitAtMatches } from './matchText';

describe('splitAtMatches', () => {
  function bracketMatches(text, searchText) {
    return splitAtMatches(text, parseSearchTerms(searchText))
      .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
      .join('');
  }

  it.each([
    ['every occurrence of every word', 'Kick, hiccup, kick', 'kick hic', '[Kick], [hic]cup, [kick]'],
    ['overlapping words as one', 'ultrasound', 'ultra rasound', '[ultrasound]'],
    ['after letters that fold to two', 'Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['a whole letter for half of its folding', 'Maß', 'mas', '[Maß]'],
    ['with the omitted marks', 'يا طِفْلُ نم', 'طفل', 'يا [طِفْلُ] نم'],
    ['across an invisible character', 'ultra\u00adsound', 'ultrasound', '[ultra\u00adsound]'],
    ['in text without spaces', '今日は赤ちゃんが動いた', '赤ちゃん', '今日は[赤ちゃん]が動いた'],
    ['a whole joined emoji', 'Us 👨‍👩‍👧 soon', '👩', 'Us [👨‍👩‍👧] soon'],
    ['an emoji with its skin tone', 'Hi 👶🏽', '👶', 'Hi [👶🏽]'],
    ['nothing without terms', 'She waved', '', 'She waved'],
  ])('marks %s', (_description, text, searchText, expectedText) => {
    expect(bracketMatches(text, searchText)).toBe(expectedText);
  });
});

describe('buildExcerpt', () => {
  function buildExcerptAt(text, word) {
    return buildExcerpt(text, foldText(text).indexOf(foldText(word)));
  }

  it('starts at the beginning for an early match', () => {
    expect(buildExcerptAt('At last she waved', 'waved')).toBe('At last she waved');
  });

  it('starts at a word shortly before a late match', () => {
    expect(buildExcerptAt('One two three four five six seven eight', 'seven')).toBe(
      '…three four five six seven eight',
    );
  });

  it('starts shortly before a late match in text without spaces', () => {
    expect(buildExcerptAt(`${'ぎゅうにゅう'.repeat(100)}。夜になって赤ちゃんが動いた`, '赤ちゃん')).toBe(
      '…ゅう。夜になって赤ちゃんが動いた',
    );
  });

  it('cuts between emoji at both ends', () => {
    expect(buildExcerptAt(`${'👨‍👩‍👧'.repeat(20)}x${'🇯🇵'.repeat(200)}`, 'x')).toBe(
      `…${'👨‍👩‍👧'.repeat(8)}x${'🇯🇵'.repeat(151)}…`,
    );
  });

  it('is empty for an empty text', () => {
    expect(buildExcerpt('', 0)).toBe('');
  });
});
