import {
  addCalendarDays,
  clampDate,
  countDaysBetween,
  getEarliestDate,
  getEnclosingRange,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '@/src/shared/dates/calendarDate';
import { DAYS_PER_WEEK, DUE_GEST_DAY, getGestationalAge } from './gestation';
import type { Pregnancy } from './pregnancyRecord';

const DAYS_FROM_CONCEPTION_TO_DUE = 266;
const STANDARD_CYCLE_DAYS = 28;

export const MIN_SCAN_WEEK = 4;
export const MAX_SCAN_WEEK = 41;

export type DatingMethod = NonNullable<Pregnancy['datingMethod']>;

export type Dating = Pick<
  Pregnancy,
  | 'dueDate'
  | 'basis'
  | 'lmpDate'
  | 'datingMethod'
  | 'datingDate'
  | 'embryoAgeDays'
  | 'scanGestDay'
  | 'cycleLengthDays'
>;

/** What the user has entered. Each kind of date is kept, so that switching methods loses nothing. */
export interface DatingInput {
  method: DatingMethod;
  dates: Partial<Record<Exclude<DatingMethod, 'cycle'>, IsoDate>>;
  embryoAgeDays: number;
  scanWeek: number;
  scanDayOfWeek: number;
  cycleLengthDays: number;
}

export interface DatingError {
  code: 'missingDate' | 'futureDate' | 'outOfRange';
  range: DateRange;
}

type DatingResult = { dating: Dating; error: null } | { dating: null; error: DatingError };

export const DEFAULT_DATING_INPUT: DatingInput = {
  method: 'dueDate',
  dates: {},
  embryoAgeDays: 5,
  scanWeek: 8,
  scanDayOfWeek: 0,
  cycleLengthDays: STANDARD_CYCLE_DAYS,
};

/** Their dates cannot be in the future. A transfer can be planned. */
const PAST_EVENT_METHODS: DatingMethod[] = ['lmp', 'cycle', 'scan', 'conception'];

/** Returns the key of `dates` that `method` reads. */
export function getDateKey(method: DatingMethod): keyof DatingInput['dates'] {
  return method === 'cycle' ? 'lmp' : method;
}

/** Returns the days from the method's date to the due date. */
function countDaysToDue(input: DatingInput): number {
  switch (input.method) {
    case 'dueDate':
      return 0;
    case 'lmp':
      return DUE_GEST_DAY;
    case 'cycle':
      return DUE_GEST_DAY + input.cycleLengthDays - STANDARD_CYCLE_DAYS;
    case 'conception':
      return DAYS_FROM_CONCEPTION_TO_DUE;
    case 'transfer':
      return DAYS_FROM_CONCEPTION_TO_DUE - input.embryoAgeDays;
    case 'scan':
      return DUE_GEST_DAY - input.scanWeek * DAYS_PER_WEEK - input.scanDayOfWeek;
  }
}

/** Converts ranges of due dates into sorted, separate ranges of the date that `input.method` takes. */
export function getMethodDateRanges(
  input: DatingInput,
  dueDateRanges: DateRange[],
  today: IsoDate,
): DateRange[] {
  const dayCount = countDaysToDue(input);
  const ranges = dueDateRanges.map((range) => {
    const lastDate = addCalendarDays(range.lastDate, -dayCount);
    return {
      firstDate: addCalendarDays(range.firstDate, -dayCount),
      lastDate: PAST_EVENT_METHODS.includes(input.method) ? getEarliestDate([lastDate, today]) : lastDate,
    };
  });
  const [first, second] = ranges.sort((a, b) => countDaysBetween(b.firstDate, a.firstDate));
  return first && second && second.firstDate <= addCalendarDays(first.lastDate, 1)
    ? [getEnclosingRange(ranges)]
    : ranges;
}

function buildDating(input: DatingInput, date: IsoDate): Dating {
  const { method } = input;
  return {
    dueDate: addCalendarDays(date, countDaysToDue(input)),
    basis: method === 'lmp' ? 'lmp' : 'dueDate',
    lmpDate: input.dates.lmp ?? null,
    datingMethod: method,
    datingDate: ['transfer', 'scan', 'conception'].includes(method) ? date : null,
    embryoAgeDays: method === 'transfer' ? input.embryoAgeDays : null,
    scanGestDay: method === 'scan' ? input.scanWeek * DAYS_PER_WEEK + input.scanDayOfWeek : null,
    cycleLengthDays: method === 'cycle' ? input.cycleLengthDays : null,
  };
}

/** Returns the dating to store, or the reason why `input` is refused. */
export function resolveDating(input: DatingInput, dueDateRanges: DateRange[], today: IsoDate): DatingResult {
  const date = input.dates[getDateKey(input.method)];
  const ranges = getMethodDateRanges(input, dueDateRanges, today);
  if (!date) return { dating: null, error: { code: 'missingDate', range: getEnclosingRange(ranges) } };
  if (ranges.some((range) => isDateInRange(date, range)))
    return { dating: buildDating(input, date), error: null };

  const isFuture = PAST_EVENT_METHODS.includes(input.method) && date > today;
  const getDistance = (range: DateRange): number => Math.abs(countDaysBetween(date, clampDate(date, range)));
  const nearestRange = ranges.reduce((nearest, range) =>
    getDistance(range) < getDistance(nearest) ? range : nearest,
  );
  return { dating: null, error: { code: isFuture ? 'futureDate' : 'outOfRange', range: nearestRange } };
}

/** Returns the input that the user saved. If its values do not give the stored due date, the method is that date. */
export function restoreDatingInput(stored: Dating): DatingInput {
  const method = stored.datingMethod ?? stored.basis;
  const scanGestDay = stored.scanGestDay ?? DEFAULT_DATING_INPUT.scanWeek * DAYS_PER_WEEK;
  const input: DatingInput = {
    method,
    dates: {
      [method]: stored.datingDate ?? undefined,
      dueDate: stored.dueDate,
      lmp: stored.lmpDate ?? undefined,
    },
    embryoAgeDays: stored.embryoAgeDays ?? DEFAULT_DATING_INPUT.embryoAgeDays,
    scanWeek: Math.floor(scanGestDay / DAYS_PER_WEEK),
    scanDayOfWeek: scanGestDay % DAYS_PER_WEEK,
    cycleLengthDays: stored.cycleLengthDays ?? STANDARD_CYCLE_DAYS,
  };
  const date = input.dates[getDateKey(method)];
  return date && buildDating(input, date).dueDate === stored.dueDate
    ? input
    : { ...input, method: 'dueDate' };
}

/** Returns a scan dated `today` that gives the stored due date, or the stored input in a week that no scan can have. */
export function buildScanInput(stored: Dating, today: IsoDate): DatingInput {
  const input = restoreDatingInput(stored);
  const { week, dayOfWeek } = getGestationalAge(stored.dueDate, today);
  if (week < MIN_SCAN_WEEK || week > MAX_SCAN_WEEK) return input;
  return {
    ...input,
    method: 'scan',
    dates: { ...input.dates, scan: today },
    scanWeek: week,
    scanDayOfWeek: dayOfWeek,
  };
}

/** Returns whether `input` holds anything that `stored` lacks. Selecting a method alone changes nothing. */
export function hasDatingChanges(input: DatingInput, stored: Dating): boolean {
  const date = input.dates[getDateKey(input.method)];
  if ((input.dates.lmp ?? null) !== stored.lmpDate) return true;
  if (!date) return false;
  const dating = buildDating(input, date);
  if (dating.dueDate !== stored.dueDate) return true;
  return dating.datingDate !== null && dating.datingDate !== stored.datingDate;
}
