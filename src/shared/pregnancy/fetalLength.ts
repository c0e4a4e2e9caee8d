const FIRST_WEEK = 4;
const FIRST_CROWN_HEEL_WEEK = 20;

/** Weeks 4–40, from the NHS week-by-week guide. */
const LENGTHS_CM = [
  0.2, 0.2, 0.6, 1, 1.6, 2.2, 3, 4.1, 5.4, 7.4, 8.5, 10.1, 11.6, 12, 14.2, 15.3, 25.6, 26.7, 27.8, 28.9, 30,
  34.6, 35.6, 36.6, 37.6, 38.6, 39.9, 41.1, 42.4, 43.7, 45, 46.2, 47.4, 48.6, 49.8, 50.7, 51.2,
];

interface FetalLength {
  lengthCm: number;
  measurement: 'crownRump' | 'crownHeel';
}

/** Returns null outside weeks 4–40. */
export function getFetalLength(week: number): FetalLength | null {
  const lengthCm = LENGTHS_CM[week - FIRST_WEEK];
  if (lengthCm === undefined) return null;
  return { lengthCm, measurement: week < FIRST_CROWN_HEEL_WEEK ? 'crownRump' : 'crownHeel' };
}
