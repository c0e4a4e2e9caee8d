import { getTextDirection, splitByDirection } from './paragraphDirection';

it.each([
  ['Hello طفل', 'ltr'],
  ['赤ちゃん', 'ltr'],
  ['12. «طفل» hello', 'rtl'],
  ['👶 שלום', 'rtl'],
  ['12:30 👶', null],
])('gives %s the direction %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

it('splits where the direction changes', () => {
  expect(splitByDirection('One\nTwo\nطفل\nThree')).toEqual([
    { text: 'One\nTwo', direction: 'ltr' },
    { text: 'طفل', direction: 'rtl' },
    { text: 'Three', direction: 'ltr' },
  ]);
});

it('keeps paragraphs without letters with their neighbor', () => {
  expect(splitByDirection('👶\nשלום\n\n12:30')).toEqual([{ text: '👶\nשלום\n\n12:30', direction: 'rtl' }]);
});

it('starts a block with the blank line before it', () => {
  expect(splitByDirection('One\n\nطفل').map(({ text }) => text)).toEqual(['One', '\nطفل']);
});
