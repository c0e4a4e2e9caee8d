import { t } from '@lingui/core/macro';
import { getWeekText, WEEK_TEXTS } from './weekTexts';

function listPassages({ baby, mother, warning, twins }) {
  return [baby, mother, warning, twins].filter(Boolean);
}

function listWeeksMatching(pattern) {
  return WEEK_TEXTS.filter((weekText) =>
    listPassages(weekText).some(({ text }) => pattern.test(t(text))),
  ).map(({ week }) => week);
}

it('has a page for every week from 0 to 42', () => {
  expect(WEEK_TEXTS.map(({ week }) => week)).toEqual([...Array(43).keys()]);
});

it('repeats no headline, and no sentence on the baby or the mother', () => {
  const sentences = WEEK_TEXTS.flatMap(({ headline, baby, mother }) =>
    [headline, baby.text, mother.text].flatMap((message) => t(message).split(/(?<=\.) /)),
  );

  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

it('names a source for every passage', () => {
  expect(WEEK_TEXTS.flatMap(listPassages).filter(({ sourceIds }) => sourceIds.length === 0)).toEqual([]);
});

it.each([11, 18, 23, 24, 25, 28, 29, 33, 39, 40, 42])(
  'tells the user to get care for the warning sign of week %i',
  (week) => {
    expect(t(getWeekText(week, false).warning.text)).toMatch(/call|contact|get care/i);
  },
);

it('calls nothing normal or fine', () => {
  expect(listWeeksMatching(/normal|(is|are) fine|harmless|worry/i)).toEqual([]);
});

it('assumes no partner', () => {
  expect(listWeeksMatching(/partner|husband|\bwife|father|\bdad/i)).toEqual([]);
});

it('never says "your baby" in a passage that twins share', () => {
  expect(listWeeksMatching(/(your|the) baby/i)).toEqual([]);
});

it('says from week 37 that a page is for one baby', () => {
  expect(listWeeksMatching(/This page is for one baby/)).toEqual([37, 38, 39, 40, 41, 42]);
});

it('has no passage on twins for one baby', () => {
  expect(getWeekText(38, false).twins).toBeUndefined();
});

it('refuses a week without a page', () => {
  expect(() => getWeekText(43, false)).toThrow('week must be an integer from 0 to 42, got 43');
});
