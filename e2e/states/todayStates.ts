import { AT_TERM, endPregnancy, recordBirth } from './outcomeSteps';
import { createRadioStep, createScrollStep, createSqlStep, defineState, EMPTY, SAMPLE } from './steps';

const TWINS = { scenario: 'twins' };
const WEEK_2 = { ...EMPTY, today: '2025-01-19' };
const WEEK_5 = { ...EMPTY, today: '2025-02-08' };
const WEEK_12 = { ...EMPTY, today: '2025-03-31' };
const WEEK_38 = { ...SAMPLE, today: '2025-09-26' };
const WEEK_42 = { ...EMPTY, today: '2025-10-25' };

const hideDrawing = createSqlStep(`INSERT OR REPLACE INTO settings VALUES ('babyDrawingVisible', 'false')`);

export const TODAY_STATES = [
  defineState('today', SAMPLE),
  defineState('today-end', SAMPLE, createScrollStep(/^Latest entry/)),
  defineState('today-empty', EMPTY),
  defineState('today-before-pregnancy', { ...EMPTY, today: '2024-12-28' }),
  defineState('today-week-2', WEEK_2),
  defineState('today-week-5', WEEK_5),
  defineState('today-week-12', WEEK_12),
  defineState('today-week-38', WEEK_38),
  defineState('today-week-38-end', WEEK_38, createScrollStep('Baby has arrived')),
  defineState('today-week-42', WEEK_42),
  defineState('today-due', { ...SAMPLE, today: '2025-10-10' }),
  defineState('today-beyond-calendar', { ...EMPTY, today: '2025-11-15' }),
  defineState('today-twins', TWINS),
  defineState('today-no-drawing', EMPTY, hideDrawing),
  defineState('today-month', EMPTY, /^Month 7 of 10/),
  defineState('today-born', AT_TERM, recordBirth),
  defineState('today-ended', SAMPLE, endPregnancy),
  defineState('more', EMPTY, 'More'),
  defineState('more-week-42', WEEK_42, 'More'),
  defineState('more-ended', { scenario: 'ended' }, 'More'),
  defineState('guide', SAMPLE, 'Week guide'),
  defineState('guide-end', SAMPLE, 'Week guide', createRadioStep('Week 28'), createScrollStep('Sources')),
  defineState('guide-week-2', WEEK_2, 'Week guide'),
  defineState('guide-week-5', WEEK_5, 'Week guide'),
  defineState('guide-week-12', WEEK_12, 'Week guide'),
  defineState('guide-week-38', WEEK_38, 'Week guide'),
  defineState('guide-week-42', WEEK_42, 'Week guide'),
  defineState('guide-twins', TWINS, 'Week guide', createRadioStep('Week 37')),
  defineState('guide-no-drawing', EMPTY, hideDrawing, 'Week guide'),
  defineState('sources', EMPTY, 'Settings', 'Sources'),
];
