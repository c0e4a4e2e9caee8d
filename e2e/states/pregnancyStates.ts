import { failOperations, openTab, pickValue, pressButton, pressControl } from '../support/preview';
import { restartPreview, runSql } from '../support/storedRecords';

const SETUP = { today: '2025-06-25' };
const EMPTY = { scenario: 'empty' };
const SAMPLE = { scenario: 'sample' };
const AT_TERM = { scenario: 'sample', today: '2025-10-06' };

/** Returns a `prepare` that runs each step in turn. A step that is a name presses that button. */
function chainSteps(...steps) {
  return async (page) => {
    for (const step of steps) await (typeof step === 'function' ? step(page) : pressButton(page, step));
  };
}

function restartAfterSql(...statements) {
  return chainSteps(...statements.map((source) => (page) => runSql(page, source)), restartPreview);
}

const openCalendar = (page) => openTab(page, 'Calendar');
const chooseOption = (name) => (page) => pressControl(page, 'radio', name);
const pickDate = (name, date) => (page) => pickValue(page, name, date);
const fillField = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);
const revealText = (text) => (page) => page.getByText(text).last().scrollIntoViewIfNeeded();
const jumpToDate = (date) => chainSteps(openCalendar, pickDate('Date', date));
const chooseOtherMethod = (name) => chainSteps('IVF, a scan, or another way', chooseOption(name));
const endPregnancy = chainSteps('Settings', /^End this pregnancy/, 'Stop counting');
const recordBirth = chainSteps(
  /^Baby has arrived/,
  pickDate(/^Date of birth/, '2025-10-03'),
  fillField('Birth weight (optional)', '3380'),
  'Save',
);

export const PREGNANCY_STATES = [
  { name: 'launch-error', options: { fault: 'database-error' } },
  {
    name: 'launch-newer-database',
    options: EMPTY,
    prepare: restartAfterSql('PRAGMA user_version = 99', 'DELETE FROM settings'),
  },
  { name: 'recovery', options: EMPTY, prepare: restartAfterSql("UPDATE pregnancy SET dueDate = 'invalid'") },
  { name: 'setup', options: SETUP },
  { name: 'setup-picker', options: SETUP, prepare: chainSteps(/^Due date/) },
  { name: 'setup-due-date', options: SETUP, prepare: pickDate(/^Due date/, '2025-10-10') },
  { name: 'setup-out-of-range', options: SETUP, prepare: pickDate(/^Due date/, '2026-08-01') },
  {
    name: 'setup-last-period',
    options: SETUP,
    prepare: chainSteps(chooseOption('Calculate from last period'), pickDate(/^First day/, '2025-01-03')),
  },
  {
    name: 'setup-transfer',
    options: SETUP,
    prepare: chainSteps(
      chooseOtherMethod('IVF transfer'),
      pickDate(/^Transfer date/, '2025-01-22'),
      revealText('Restore'),
    ),
  },
  {
    name: 'setup-scan',
    options: SETUP,
    prepare: chainSteps(
      chooseOtherMethod('An ultrasound scan'),
      pickDate(/^Scan date/, '2025-03-14'),
      revealText('Restore'),
    ),
  },
  { name: 'today', options: SAMPLE },
  { name: 'today-empty', options: EMPTY },
  { name: 'today-before-pregnancy', options: { ...EMPTY, today: '2024-12-28' } },
  { name: 'today-week-1', options: { ...EMPTY, today: '2025-01-11' } },
  { name: 'today-due', options: { ...SAMPLE, today: '2025-10-10' } },
  { name: 'today-past-due', options: { ...EMPTY, today: '2025-10-18' } },
  { name: 'today-beyond-calendar', options: { ...EMPTY, today: '2025-11-15' } },
  { name: 'today-born', options: AT_TERM, prepare: recordBirth },
  { name: 'today-ended', options: SAMPLE, prepare: endPregnancy },
  { name: 'calendar', options: SAMPLE, prepare: openCalendar },
  {
    name: 'calendar-from-due',
    options: SAMPLE,
    prepare: chainSteps(openCalendar, 'From due', 'More weeks', 'More weeks'),
  },
  {
    name: 'calendar-month',
    options: SAMPLE,
    prepare: chainSteps(openCalendar, 'Month', chooseOption('Month 8')),
  },
  { name: 'calendar-week', options: SAMPLE, prepare: chainSteps(openCalendar, 'Week') },
  { name: 'calendar-first-row', options: EMPTY, prepare: jumpToDate('2025-01-03') },
  { name: 'calendar-due-date', options: EMPTY, prepare: jumpToDate('2025-10-12') },
  {
    name: 'calendar-outside',
    options: EMPTY,
    prepare: chainSteps(openCalendar, 'From due', chooseOption('after')),
  },
  { name: 'calendar-born', options: AT_TERM, prepare: chainSteps(recordBirth, openCalendar) },
  { name: 'calendar-ended', options: SAMPLE, prepare: chainSteps(endPregnancy, openCalendar) },
  { name: 'day', options: SAMPLE, prepare: chainSteps(openCalendar, /^Mon, Jun 23/) },
  {
    name: 'day-empty',
    options: { ...EMPTY, today: '2025-08-20' },
    prepare: chainSteps(openCalendar, /^Wed, Aug 20/),
  },
  { name: 'counting-guide', options: EMPTY, prepare: chainSteps(openCalendar, 'About counting') },
  { name: 'clinic', options: SAMPLE, prepare: chainSteps('Clinic visit') },
  {
    name: 'clinic-return-dates',
    options: SAMPLE,
    prepare: chainSteps('Clinic visit', revealText('4 weeks')),
  },
  { name: 'clinic-empty', options: EMPTY, prepare: chainSteps('Clinic visit') },
  { name: 'clinic-born', options: AT_TERM, prepare: chainSteps(recordBirth, 'Clinic visit') },
  { name: 'clinic-ended', options: SAMPLE, prepare: chainSteps(endPregnancy, 'Clinic visit') },
  { name: 'appointments', options: SAMPLE, prepare: chainSteps('Clinic visit', 'All appointments') },
  {
    name: 'appointments-empty',
    options: EMPTY,
    prepare: chainSteps(
      /^Add an appointment/,
      'Save',
      'Clinic visit',
      'All appointments',
      /^Clinic visit, Today/,
      'Delete appointment',
    ),
  },
  { name: 'appointment-new', options: EMPTY, prepare: chainSteps(/^Add an appointment/) },
  { name: 'appointment-edit', options: SAMPLE, prepare: chainSteps(/^Midwife/) },
  {
    name: 'appointment-long-title',
    options: EMPTY,
    prepare: chainSteps(
      /^Add an appointment/,
      fillField('Title', 'Growth scan and consultant review, '.repeat(3)),
    ),
  },
  {
    name: 'appointment-save-error',
    options: SAMPLE,
    prepare: chainSteps(/^Midwife/, (page) => failOperations(page, /INSERT/), 'Save'),
  },
  {
    name: 'appointment-discard',
    options: SAMPLE,
    prepare: chainSteps(/^Midwife/, fillField('Title', 'Scan'), 'Close'),
  },
  { name: 'appointment-deleted', options: SAMPLE, prepare: chainSteps(/^Midwife/, 'Delete appointment') },
  { name: 'settings', options: SAMPLE, prepare: chainSteps('Settings') },
  { name: 'settings-about', options: SAMPLE, prepare: chainSteps('Settings', revealText('Version')) },
  { name: 'settings-undo-ending', options: SAMPLE, prepare: chainSteps(endPregnancy, 'Settings', /^Undo/) },
  {
    name: 'due-date',
    options: SAMPLE,
    prepare: chainSteps('Settings', /^Due date/, pickDate(/^Due date/, '2025-10-15')),
  },
  { name: 'birth', options: AT_TERM, prepare: chainSteps(/^Baby has arrived/) },
  { name: 'ending', options: SAMPLE, prepare: chainSteps('Settings', /^End this pregnancy/) },
  { name: 'privacy', options: EMPTY, prepare: chainSteps('Settings', 'Privacy') },
  { name: 'licenses', options: EMPTY, prepare: chainSteps('Settings', 'Licenses', /babel.runtime/) },
  { name: 'sources', options: EMPTY, prepare: chainSteps('Settings', 'Sources') },
];
