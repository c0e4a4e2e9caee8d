import { pressControl, pressLocator } from '../support/preview';
import { createFillStep, createSqlStep, defineState } from './steps';

const AT_WEEK = { 9: '2025-03-07', 31: '2025-08-08', 38: '2025-09-26' };
const createOptions = (week, scenario = 'empty') => ({ scenario, today: AT_WEEK[week] });

const openTool = (name) => [
  'More',
  (page) => pressLocator(page, page.getByRole('dialog').locator(page.getByRole('button', { name }))),
];
const openContractions = openTool(/^Contractions/);
const openMovements = openTool(/^Movements/);
const saveNumber = [
  openTool(/^When to call/),
  /^Add your clinic/,
  createFillStep('Phone number', '(202) 555-0143'),
];

function createClockStep(secondCount) {
  return (page) =>
    page.evaluate((delayMs) => {
      const { clock } = window.fakeServices;
      clock.setNow(new Date(clock.getNow().getTime() + delayMs));
    }, secondCount * 1000);
}

/** Inserts one row into `table` for each list of SQL values. The preview's clock starts at noon. */
function createInsertStep(table, rows) {
  const selects = rows.map(
    (values, index) => `SELECT '${index}', id, ${values.join(', ')}, createdAt, createdAt FROM pregnancy`,
  );
  return createSqlStep(`INSERT INTO ${table} ${selects.join(' UNION ALL ')}`);
}

const formatStart = (week, secondsAgo) =>
  `'${new Date(new Date(`${AT_WEEK[week]}T12:00`).getTime() - secondsAgo * 1000).toISOString()}'`;

const addContractions = createInsertStep(
  'contraction',
  [3350, 2820, 2330, 1860, 1420, 1000, 595, 205].map((secondsAgo, index) => [
    formatStart(38, secondsAgo),
    0,
    38 + index * 3,
  ]),
);
const addSessions = createInsertStep(
  'movement_session',
  [18, 24, 15, 21, 26, 17, 19].map((minuteCount, index) => [
    formatStart(31, (7 - index) * 86_400 - 3600),
    index === 2 ? 7 : 10,
    minuteCount * 60,
  ]),
);
const feelMovements = (count) => ['Start a count', Array(count).fill([createClockStep(105), 'I felt one'])];

export const TOOL_STATES = [
  defineState('when-to-call-no-number', createOptions(9), openTool(/^When to call/)),
  defineState('when-to-call', createOptions(31), saveNumber, 'Save'),
  defineState('when-to-call-loss', { scenario: 'ended' }, /^When to call/),
  defineState(
    'clinic-contact',
    createOptions(31),
    saveNumber,
    createFillStep('Phone number', 'ask Ann'),
    'Save',
  ),
  defineState('contractions-preterm', createOptions(31), openContractions),
  defineState(
    'contractions',
    createOptions(38),
    addContractions,
    openContractions,
    'Start a contraction',
    createClockStep(34),
  ),
  defineState(
    'contractions-left-running',
    createOptions(38),
    openContractions,
    'Start a contraction',
    createClockStep(250),
    'Stop the timer',
  ),
  defineState(
    'contraction-history',
    createOptions(38),
    addContractions,
    openContractions,
    'All contractions',
  ),
  defineState('contraction-editor', createOptions(38), addContractions, openContractions, /59 s/),
  defineState('waters-broke', createOptions(38), openContractions, /^Waters broke/),
  defineState('movements-twins', createOptions(31, 'twins'), openMovements),
  defineState('movements', createOptions(31), addSessions, openMovements, feelMovements(6)),
  defineState('movements-ten', createOptions(31), addSessions, openMovements, feelMovements(10)),
  defineState('movements-low', createOptions(31), openMovements, feelMovements(2), createClockStep(7200)),
  defineState('movement-history', createOptions(31), addSessions, openMovements, 'All counts'),
  defineState('hospital-bag', createOptions(31), openTool(/^Hospital bag/), (page) =>
    pressControl(page, 'checkbox', 'Birth plan'),
  ),
  defineState('bag-item', createOptions(31), openTool(/^Hospital bag/), 'Edit: Birth plan'),
  defineState('reminders', createOptions(31), openTool(/^Reminders/), (page) =>
    pressControl(page, 'checkbox', /^Appointments/),
  ),
  defineState(
    'reminders-denied',
    createOptions(31),
    (page) => page.evaluate(() => (window.fakeServices.notifications.permission = 'denied')),
    openTool(/^Reminders/),
    (page) => pressControl(page, 'checkbox', /^Appointments/),
  ),
];
