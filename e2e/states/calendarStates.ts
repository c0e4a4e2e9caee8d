import { AT_TERM, endPregnancy, recordBirth } from './outcomeSteps';
import {
  createFailureStep,
  createFillStep,
  createPickStep,
  createRadioStep,
  createScrollStep,
  createTabStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const openCalendar = createTabStep('Calendar');
const jumpToDate = (date) => [openCalendar, createPickStep('Date', date)];

export const CALENDAR_STATES = [
  defineState('calendar', SAMPLE, openCalendar),
  defineState('calendar-from-due', SAMPLE, openCalendar, 'From due', 'More weeks', 'More weeks'),
  defineState('calendar-month', SAMPLE, openCalendar, 'Month', createRadioStep('Month 8')),
  defineState('calendar-week', SAMPLE, openCalendar, 'Week'),
  defineState('calendar-first-row', EMPTY, jumpToDate('2025-01-03')),
  defineState('calendar-due-date', EMPTY, jumpToDate('2025-10-12')),
  defineState('calendar-outside', EMPTY, openCalendar, 'From due', createRadioStep('after')),
  defineState('calendar-born', AT_TERM, recordBirth, openCalendar),
  defineState('calendar-ended', SAMPLE, endPregnancy, openCalendar),
  defineState('day', SAMPLE, openCalendar, /^Mon, Jun 23/),
  defineState('day-empty', { ...EMPTY, today: '2025-08-20' }, openCalendar, /^Wed, Aug 20/),
  defineState('counting-guide', EMPTY, openCalendar, 'About counting'),
  defineState('clinic', SAMPLE, 'Clinic visit'),
  defineState('clinic-return-dates', SAMPLE, 'Clinic visit', createScrollStep('4 weeks')),
  defineState('clinic-empty', EMPTY, 'Clinic visit'),
  defineState('clinic-born', AT_TERM, recordBirth, 'Clinic visit'),
  defineState('clinic-ended', SAMPLE, endPregnancy, 'Clinic visit'),
  defineState('appointments', SAMPLE, 'Clinic visit', 'All appointments'),
  defineState(
    'appointments-empty',
    EMPTY,
    /^Add an appointment/,
    'Save',
    'Clinic visit',
    'All appointments',
    /^Clinic visit, Today/,
    'Delete appointment',
  ),
  defineState('appointment-new', EMPTY, /^Add an appointment/),
  defineState('appointment-edit', SAMPLE, /^Midwife/),
  defineState(
    'appointment-long-title',
    EMPTY,
    /^Add an appointment/,
    createFillStep('Title', 'Growth scan and consultant review, '.repeat(3)),
  ),
  defineState('appointment-save-error', SAMPLE, /^Midwife/, createFailureStep(/INSERT/), 'Save'),
  defineState('appointment-discard', SAMPLE, /^Midwife/, createFillStep('Title', 'Scan'), 'Close'),
  defineState('appointment-deleted', SAMPLE, /^Midwife/, 'Delete appointment'),
];
