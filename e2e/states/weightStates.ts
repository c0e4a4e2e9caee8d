import { addCalendarDays } from '@/src/shared/dates/calendarDate';
import { storeWeightRecords } from '../support/storedRecords';
import { BLOOD_PRESSURE_STATES } from './bloodPressureStates';
import {
  createFailureStep,
  createFillStep,
  createHeadingStep,
  createLaunchFailureStep,
  createRadioStep,
  createTabStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const POUNDS = { weightUnit: 'lb' };
const PRE_PREGNANCY = { heightCm: 166, prePregnancyWeightKg: 59 };
const LONG_NOTE = 'Weighed at the clinic in boots and a coat, straight after lunch. '.repeat(3);

/** Each point is `[gestDay, value, note]`. */
function buildWeights(subject, points) {
  return points.map(([gestDay, value, note = '']) => ({
    subject,
    date: addCalendarDays('2025-01-03', gestDay),
    value,
    note,
  }));
}

const FEW_WEIGHTS = buildWeights('mother', [
  [56, 59.2],
  [77, 60],
  [98, 60.2],
  [119, 61.6],
  [140, 63.5],
  [171, 64.8, 'At the clinic'],
]);
const DAILY_WEIGHTS = buildWeights(
  'mother',
  Array.from({ length: 300 }, (_, day) => [day, 59 + (day / 80) ** 2 + Math.sin(day * 1.7) / 4]),
);

const switchToBaby = createRadioStep('Baby');
const openPrePregnancy = /usual range.+/i;

function openLatestWeight(page) {
  return page
    .getByRole('button', { name: /June 23/ })
    .first()
    .click();
}

function touchGraph(page) {
  return page.getByRole('img', { name: /^Graph/ }).click({ position: { x: 150, y: 100 } });
}

const createSubmitStep = (label, text) => [createFillStep(label, text), 'Save'];

/** Stores `records`, opens the Weights tab, and runs `steps`. */
function buildState(name, options, records, ...steps) {
  const storeSteps = records ? [(page) => storeWeightRecords(page, records)] : [];
  return defineState(`weights-${name}`, options, storeSteps, createTabStep('Weights'), steps);
}

function buildMotherState(name, points, options = EMPTY) {
  return buildState(name, options, { weights: buildWeights('mother', points), settings: PRE_PREGNANCY });
}

function buildBabyState(name, points, options = EMPTY) {
  return buildState(name, options, { weights: buildWeights('baby', points) }, switchToBaby);
}

const AFTER_TERM = { ...SAMPLE, today: '2025-10-20' };
const BIRTH = {
  outcome: 'birth',
  endDate: '2025-10-03',
  weights: buildWeights('baby', [
    [224, 1950],
    [273, 3310],
  ]),
};
const LOSS = { outcome: 'ended', endDate: '2025-06-24' };

export const WEIGHT_STATES = [
  buildState('mother', SAMPLE, null),
  buildState('baby', SAMPLE, null, switchToBaby),
  buildState('mother-pounds', SAMPLE, { settings: POUNDS }),
  buildState('baby-pounds', SAMPLE, { settings: POUNDS }, switchToBaby),
  buildState('mother-stones', SAMPLE, { settings: { weightUnit: 'st' } }),
  buildState('mother-japan', SAMPLE, { settings: { region: 'JP' } }),
  buildState('mother-empty', EMPTY, null),
  buildState('baby-empty', EMPTY, null, switchToBaby),
  buildState('records', SAMPLE, null, switchToBaby, (page) =>
    page.getByRole('button', { name: /April 26/ }).scrollIntoViewIfNeeded(),
  ),
  buildState('band-offer', EMPTY, { weights: FEW_WEIGHTS }),
  buildState('band-hidden', SAMPLE, null, 'Hide usual range'),
  buildState('point-selected', EMPTY, { weights: FEW_WEIGHTS, settings: PRE_PREGNANCY }, touchGraph),
  buildMotherState('first-day', [[0, 59]], { ...EMPTY, today: '2025-01-03' }),
  buildMotherState('future', [[200, 66]]),
  buildMotherState('one-point', [[173, 64.8]]),
  buildState('equal-values', EMPTY, {
    weights: buildWeights('mother', [
      [140, 60],
      [154, 60],
      [168, 60],
    ]),
  }),
  buildMotherState('two-on-one-day', [
    [150, 63],
    [171, 64.1],
    [171, 64.9, LONG_NOTE],
  ]),
  buildState(
    '300-points',
    { ...EMPTY, today: '2025-10-29' },
    { weights: DAILY_WEIGHTS, settings: PRE_PREGNANCY },
  ),
  buildMotherState(
    'outside-pregnancy',
    [
      [-14, 59],
      [140, 63.5],
      [280, 73],
      [325, 66.4],
    ],
    { ...EMPTY, today: '2025-11-29' },
  ),
  buildBabyState(
    'baby-early',
    [
      [84, 58],
      [105, 110],
    ],
    { ...EMPTY, today: '2025-04-20' },
  ),
  buildBabyState(
    'baby-early-viewed-late',
    [
      [113, 150],
      [143, 358],
    ],
    { ...EMPTY, today: '2025-10-01' },
  ),
  buildState('after-birth', AFTER_TERM, BIRTH, switchToBaby),
  buildState('after-birth-pounds', AFTER_TERM, { ...BIRTH, settings: POUNDS }, switchToBaby),
  buildState('after-loss', SAMPLE, LOSS),
  buildState('after-loss-empty', EMPTY, LOSS),
  defineState(
    'weights-load-error',
    EMPTY,
    createLaunchFailureStep(/FROM weight_record/),
    createTabStep('Weights'),
    createHeadingStep('Your records didn’t open'),
  ),
  buildState('editor-new', SAMPLE, null, 'Add'),
  buildState('editor-edit', SAMPLE, null, openLatestWeight),
  buildState(
    'editor-ounces',
    SAMPLE,
    { settings: POUNDS },
    switchToBaby,
    openLatestWeight,
    createFillStep('Ounces', '12.5'),
  ),
  buildState('editor-stones', SAMPLE, null, openLatestWeight, createRadioStep('st and lb')),
  buildState('editor-implausible', SAMPLE, null, 'Add', createSubmitStep('Your weight', '150')),
  buildState(
    'editor-add-another',
    EMPTY,
    null,
    'Add',
    createFillStep('Your weight', '60'),
    'Save and add another',
  ),
  buildState('editor-range-error', EMPTY, null, 'Add', createSubmitStep('Your weight', '250')),
  buildState(
    'editor-long-note',
    SAMPLE,
    null,
    openLatestWeight,
    createSubmitStep('Note (optional)', `${LONG_NOTE} And more.`),
  ),
  buildState(
    'editor-save-error',
    EMPTY,
    null,
    'Add',
    createFailureStep(/INSERT/),
    createSubmitStep('Your weight', '64.8'),
  ),
  buildState('deleted', SAMPLE, null, openLatestWeight, 'Delete weight'),
  buildState('pre-pregnancy', SAMPLE, null, openPrePregnancy),
  buildState(
    'pre-pregnancy-error',
    EMPTY,
    { weights: FEW_WEIGHTS, settings: POUNDS },
    openPrePregnancy,
    createSubmitStep('Feet', '5'),
  ),
  buildState('units', EMPTY, null, /^Units/),
  ...BLOOD_PRESSURE_STATES,
];
