import {
  filterLastHour,
  getContractionAdvice,
  getIntervalSeconds,
  summarizeContractions,
} from './contractionRules';

function buildTiming(time, durationSeconds = 50) {
  return { startedAt: `2025-09-26T${time}:00.000Z`, durationSeconds };
}

it('measures intervals from start to start', () => {
  const contractions = [buildTiming('03:00', 40), buildTiming('03:06', 50), buildTiming('03:11', 60)];

  expect(summarizeContractions(contractions)).toEqual({
    count: 3,
    meanIntervalSeconds: 330,
    meanDurationSeconds: 50,
  });
});

it('leaves an unknown duration out of the mean', () => {
  const contractions = [buildTiming('03:00', 40), buildTiming('03:06', null)];

  expect(summarizeContractions(contractions).meanDurationSeconds).toBe(40);
});

it('keeps only the starts of the last hour', () => {
  const contractions = [buildTiming('01:59'), buildTiming('02:00')];

  expect(filterLastHour(contractions, Date.parse('2025-09-26T03:00Z'))).toEqual([buildTiming('02:00')]);
});

it('gives no interval after a pause of over an hour', () => {
  expect(getIntervalSeconds(buildTiming('03:01'), buildTiming('02:00'))).toBeNull();
});

it.each([
  ['none at 36 weeks', [], 36, 'preterm'],
  ['none at 37 weeks', [], 37, 'term'],
  ['three, ten minutes apart', ['03:00', '03:10', '03:20'], 38, 'frequent'],
  ['three close ones after a pause', ['02:30', '03:10', '03:15', '03:20'], 38, 'frequent'],
  ['six uneven ones', ['03:00', '03:02', '03:04', '03:06', '03:30', '03:55'], 30, 'frequent'],
])('advises on %s', (_, times, week, expected) => {
  expect(
    getContractionAdvice(
      times.map((time) => buildTiming(time)),
      week,
      false,
    ),
  ).toBe(expected);
});

it('advises on a contraction of over two minutes', () => {
  expect(getContractionAdvice([buildTiming('03:00', 121)], 38, false)).toBe('longContraction');
});
