import { plural, t } from '@lingui/core/macro';
import { joinDetails } from './textFormat';

const ISOLATED_NAME = '\u200E\u2068ليلى\u2069';

it('isolates a right-to-left value in a message', () => {
  const name = 'ليلى';

  expect(t`${name}, 25w0d`).toBe(`${ISOLATED_NAME}, 25w0d`);
});

it('isolates a right-to-left value in a plural', () => {
  const name = 'ليلى';

  expect(plural(2, { one: `${name} # day`, other: `${name} # days` })).toBe(`${ISOLATED_NAME} 2 days`);
});

it('isolates a right-to-left part of a detail line', () => {
  expect(joinDetails('In 2 days', 'ليلى', '25w0d')).toBe(`In 2 days · ${ISOLATED_NAME} · 25w0d`);
});

it('does not isolate a value twice', () => {
  expect(joinDetails(joinDetails('ليلى', '702 g'), '25w0d')).toBe(`${ISOLATED_NAME} · 702 g · 25w0d`);
});

it.each(['Hana', '花子', '👶'])('adds no control character to %s', (name) => {
  expect(joinDetails(t`${name}, estimated`, '25w0d')).toBe(`${name}, estimated · 25w0d`);
});
