import { AT_TERM, endPregnancy, recordBirth } from './outcomeSteps';
import { defineState, EMPTY, SAMPLE } from './steps';

export const TODAY_STATES = [
  defineState('today', SAMPLE),
  defineState('today-empty', EMPTY),
  defineState('today-before-pregnancy', { ...EMPTY, today: '2024-12-28' }),
  defineState('today-week-1', { ...EMPTY, today: '2025-01-11' }),
  defineState('today-due', { ...SAMPLE, today: '2025-10-10' }),
  defineState('today-past-due', { ...EMPTY, today: '2025-10-18' }),
  defineState('today-beyond-calendar', { ...EMPTY, today: '2025-11-15' }),
  defineState('today-born', AT_TERM, recordBirth),
  defineState('today-ended', SAMPLE, endPregnancy),
  defineState('sources', EMPTY, 'Settings', 'Sources'),
];
