import * as fc from 'fast-check';
import { foldText, parseSearchTerms } from './foldText';

it.each([
  ['Polish', 'maly', 'mały'],
  ['Turkish dotless i', 'ışık', 'Işık'],
  ['Turkish dotted I', 'istanbul', 'İstanbul'],
  ['German', 'strasse', 'Straße'],
  ['German capitals', 'straße', 'STRAẞE'],
  ['French', 'coeur echographie', 'Cœur ÉCHOGRAPHIE'],
  ['Danish', 'fodsel', 'Fødsel'],
  ['Icelandic', 'thungud', 'Þunguð'],
  ['Vietnamese', 'dua be', 'Đứa bé'],
  ['Hausa', 'karami', 'ƙarami'],
  ['Greek', 'γιοσ', 'ΓΙΌΣ'],
  ['Russian', 'ребенок', 'Ребёнок'],
  ['Arabic vowel marks', 'طفل', 'طِفْل'],
  ['Arabic hamza', 'امي', 'أمي'],
  ['Arabic tatweel', 'طفل', 'طفـــل'],
  ['Persian on an Arabic keyboard', 'كودكي', 'کودکی'],
  ['Persian with a non-joiner', 'میخوابد', 'می\u200cخوابد'],
  ['Hebrew', 'תינוק', 'תִּינוֹק'],
  ['Hindi nukta', 'वजन', 'वज़न'],
  ['Hindi candrabindu', 'मां', 'माँ'],
  ['Arabic and Thai digits', '20 24', '٢٠ ๒๔'],
  ['katakana', 'おむつ', 'オムツ'],
  ['half-width katakana', 'ベビー', 'ﾍﾞﾋﾞｰ'],
  ['full-width Latin', 'week 20', 'Ｗｅｅｋ　２０'],
  ['apostrophes', "it's", 'It’s'],
  ['emoji presentation', '\u2764', '\u2764\ufe0f'],
])('folds %s: %s and %s', (_description, searchText, text) => {
  expect(foldText(searchText)).toBe(foldText(text));
});

it.each([
  ['Hindi vowel signs', 'कल', 'कुल'],
  ['Thai tone marks', 'ขาว', 'ข้าว'],
  ['kana voicing marks', 'はは', 'ばば'],
  ['Chinese homophones', '他', '她'],
])('keeps %s: %s is not in %s', (_description, searchText, text) => {
  expect(foldText(text)).not.toContain(foldText(searchText));
});

it('finds a Korean word while its last syllable is being typed', () => {
  expect(foldText('임신')).toContain(foldText('임시'));
});

it('folds two texts to the same length, joined or apart', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (first, second) => {
      expect(foldText(first + second)).toHaveLength(foldText(first).length + foldText(second).length);
    }),
    { seed: 1 },
  );
});

it('parses no term from spaces and lone marks', () => {
  expect(parseSearchTerms(' \u0301　')).toEqual([]);
});
