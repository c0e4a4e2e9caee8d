import { convertToAsciiDigits } from './digits';

it.each([
  ['ar-EG', '1,250.5'],
  ['fa-IR', '1,250.5'],
  ['bn-BD', '1,250.5'],
  ['de-DE', '1.250,5'],
])('converts a number formatted for %s to %s', (locale, expected) => {
  expect(convertToAsciiDigits((1250.5).toLocaleString(locale))).toBe(expected);
});

it('keeps the words of a date', () => {
  expect(convertToAsciiDigits('الجمعة، ٢٧ يونيو')).toBe('الجمعة، 27 يونيو');
});
