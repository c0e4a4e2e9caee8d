import { AT_TERM, endPregnancy, recordBirth } from './outcomeSteps';
import {
  createFailureStep,
  createFillStep,
  createPickStep,
  createRadioStep,
  createScrollStep,
  createSqlStep,
  createTabStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const openCalendar = createTabStep('Calendar');
const jumpToDate = (date) => [openCalendar, createPickStep('Date', date)];
const openKeyDates = [openCalendar, 'Key dates'];
const sixWeeksBeforeDue = [openCalendar, 'From due', 'More weeks', 'More weeks'];
const moveTwoAppointments = (date) =>
  createSqlStep(`UPDATE clinic_appointment SET date = '${date}' WHERE title IN ('Midwife', 'Glucose test')`);
const useUkRegion = (page) => page.evaluate(() => (window.fakeServices.locale.getRegionCode = () => 'GB'));
const VISIT_DAY = { ...SAMPLE, today: '2025-06-27' };

export const CALENDAR_STATES = [
  defineState('calendar', SAMPLE, openCalendar),
  defineState('calendar-from-due', SAMPLE, sixWeeksBeforeDue),
  defineState('calendar-month', SAMPLE, openCalendar, 'Month', createRadioStep('Month 8')),
  defineState('calendar-week', SAMPLE, openCalendar, 'Week'),
  defineState('calendar-first-row', EMPTY, jumpToDate('2025-01-03')),
  defineState('calendar-due-date', EMPTY, jumpToDate('2025-10-12')),
  defineState('calendar-outside', EMPTY, openCalendar, 'From due', createRadioStep('after')),
  defineState('calendar-two-appointments', SAMPLE, moveTwoAppointments('2025-06-26'), openCalendar),
  defineState(
    'calendar-past-due',
    { ...SAMPLE, today: '2025-10-12' },
    moveTwoAppointments('2025-10-13'),
    openCalendar,
  ),
  defineState('calendar-born', AT_TERM, recordBirth, openCalendar),
  defineState('calendar-ended', SAMPLE, endPregnancy, openCalendar),
  defineState('day', SAMPLE, openCalendar, /^Mon, Jun 23/),
  defineState('day-empty', { ...EMPTY, today: '2025-08-20' }, openCalendar, /^Wed, Aug 20/),
  defineState('day-due-date', { ...EMPTY, today: '2025-10-09' }, openCalendar, /^Fri, Oct 10/),
  defineState('counting-guide', { ...EMPTY, today: '2025-06-20' }, openCalendar, /^Weeks 24–27/),
  defineState('key-dates', SAMPLE, openKeyDates),
  defineState('key-dates-early', { ...EMPTY, today: '2025-02-10' }, openKeyDates),
  defineState('key-dates-uk', { ...EMPTY, today: '2025-07-20' }, useUkRegion, openKeyDates),
  defineState('key-dates-born', { scenario: 'born' }, openKeyDates, createScrollStep('3rd trimester')),
  defineState('key-dates-ended', { scenario: 'ended' }, openKeyDates),
  defineState('key-dates-empty', EMPTY, endPregnancy, openKeyDates),
  defineState('saved-date-new', EMPTY, sixWeeksBeforeDue, 'Save this date'),
  defineState('saved-date-unnamed', EMPTY, openKeyDates, 'Add a date', 'Save'),
  defineState('saved-date-saved', EMPTY, sixWeeksBeforeDue, 'Save this date', 'Last day at work', 'Save'),
  defineState('saved-date-edit', SAMPLE, openKeyDates, 'Edit Birth class'),
  defineState('clinic', SAMPLE, 'Clinic visit'),
  defineState('clinic-return-dates', SAMPLE, 'Clinic visit', createScrollStep('4 weeks')),
  defineState('clinic-booked', VISIT_DAY, 'Clinic visit', /^1 week, Booked/),
  defineState(
    'clinic-questions',
    { ...SAMPLE, today: '2025-07-04' },
    'Clinic visit',
    createScrollStep('Your questions'),
  ),
  defineState('clinic-due-date', SAMPLE, 'Clinic visit', /^Due date/),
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
  defineState(
    'appointment-return',
    VISIT_DAY,
    'Clinic visit',
    /^Add an appointment in 2 weeks/,
    createScrollStep('Bring them all along'),
  ),
  defineState('appointment-edit', SAMPLE, /^Midwife/),
  defineState(
    'appointment-long-title',
    EMPTY,
    /^Add an appointment/,
    createFillStep('Title', 'Growth scan and consultant review, '.repeat(3)),
  ),
  defineState(
    'appointment-save-error',
    SAMPLE,
    /^Midwife/,
    createFillStep('Title', 'Scan'),
    createFailureStep(/INSERT/),
    'Save',
  ),
  defineState('appointment-discard', SAMPLE, /^Midwife/, createFillStep('Title', 'Scan'), 'Close'),
  defineState('appointment-deleted', SAMPLE, /^Midwife/, 'Delete appointment'),
];
