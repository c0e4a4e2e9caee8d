import {
  addCalendarDays,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '@/src/shared/dates/calendarDate';
import { calculateDueDateFromLmp, DAYS_PER_WEEK, DUE_GEST_DAY } from './gestation';
import type { Pregnancy } from './pregnancyRecord';

const MAX_DAYS_PAST_DUE = 30;
const MAX_DAYS_TO_DUE = 300;
const DAYS_FROM_CONCEPTION_TO_DUE = 266;
const STANDARD_CYCLE_DAYS = 28;

export type DatingMethod = 'dueDate' | 'lmp' | 'transfer' | 'scan' | 'conception' | 'cycle';

export type Dating = Pick<Pregnancy, 'dueDate' | 'basis' | 'lmpDate'>;

/** What the user has entered. Each method keeps its own date, so that switching methods loses nothing. */
export interface DatingInput {
  method: DatingMethod;
  dates: Partial<Record<DatingMethod, IsoDate>>;
  embryoAgeDays: number;
  scanWeek: number;
  scanDayOfWeek: number;
  cycleLengthDays: number;
}

export type DatingError = { code: 'missingDate' } | { code: 'futureDate' | 'outOfRange'; range: DateRange };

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

function calculateDueDate(input: DatingInput, date: IsoDate): IsoDate {
  switch (input.method) {
    case 'dueDate':
      return date;
    case 'lmp':
      return calculateDueDateFromLmp(date);
    case 'cycle':
      return addCalendarDays(calculateDueDateFromLmp(date), input.cycleLengthDays - STANDARD_CYCLE_DAYS);
    case 'conception':
      return addCalendarDays(date, DAYS_FROM_CONCEPTION_TO_DUE);
    case 'transfer':
      return addCalendarDays(date, DAYS_FROM_CONCEPTION_TO_DUE - input.embryoAgeDays);
    case 'scan':
      return addCalendarDays(date, DUE_GEST_DAY - input.scanWeek * DAYS_PER_WEEK - input.scanDayOfWeek);
  }
}

/** Returns the dates for `input.method` that give a due date from 30 days ago to 300 days ahead. */
function getAllowedRange(input: DatingInput, today: IsoDate): DateRange {
  const offsetDays = countDaysBetween(today, calculateDueDate(input, today));
  const lastDate = addCalendarDays(today, MAX_DAYS_TO_DUE - offsetDays);
  return {
    firstDate: addCalendarDays(today, -MAX_DAYS_PAST_DUE - offsetDays),
    lastDate: PAST_EVENT_METHODS.includes(input.method) && lastDate > today ? today : lastDate,
  };
}

/** Returns the dating to store, or the reason why `input` is refused. */
export function resolveDating(input: DatingInput, today: IsoDate): DatingResult {
  const { method } = input;
  const date = input.dates[method];
  if (!date) return { dating: null, error: { code: 'missingDate' } };

  const range = getAllowedRange(input, today);
  if (!isDateInRange(date, range)) {
    const isFuture = PAST_EVENT_METHODS.includes(method) && date > today;
    return { dating: null, error: { code: isFuture ? 'futureDate' : 'outOfRange', range } };
  }
  const dating: Dating = {
    dueDate: calculateDueDate(input, date),
    basis: method === 'lmp' ? 'lmp' : 'dueDate',
    lmpDate: method === 'lmp' || method === 'cycle' ? date : null,
  };
  return { dating, error: null };
}
