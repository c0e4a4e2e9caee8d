import { openBloodPressure, openClinicSummary, storeBloodPressures } from '../support/bloodPressures';
import { pressLocator } from '../support/preview';
import {
  createFailureStep,
  createFillStep,
  createHeadingStep,
  createLaunchFailureStep,
  createScrollStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const HIGH = { date: '2025-06-25', time: '07:30', systolic: 138, diastolic: 92 };
const SEVERE = {
  date: '2025-06-25',
  time: '11:40',
  systolic: 162,
  diastolic: 88,
  note: 'Headache since breakfast',
};
const AFTER_BIRTH = { date: '2025-10-05', systolic: 131, diastolic: 84 };

const createStoreStep =
  (...readings) =>
  (page) =>
    storeBloodPressures(page, readings);
const openLatestReading = (page) =>
  pressLocator(page, page.getByRole('button', { name: /^\d+ over/ }).first());

function createTypeStep(systolic, diastolic) {
  return [createFillStep('Top (systolic)', systolic), createFillStep('Bottom (diastolic)', diastolic)];
}

export const BLOOD_PRESSURE_STATES = [
  defineState('pressure', SAMPLE, openBloodPressure),
  defineState('pressure-high', EMPTY, createStoreStep(HIGH), openBloodPressure),
  defineState('pressure-severe', SAMPLE, createStoreStep(HIGH, SEVERE), openBloodPressure),
  defineState(
    'pressure-list',
    SAMPLE,
    createStoreStep(HIGH, SEVERE),
    openBloodPressure,
    createScrollStep(/Headache since/),
  ),
  defineState('pressure-after-birth', { scenario: 'born' }, createStoreStep(AFTER_BIRTH), openBloodPressure),
  defineState(
    'pressure-empty',
    EMPTY,
    createStoreStep(HIGH),
    openBloodPressure,
    openLatestReading,
    'Delete reading',
  ),
  defineState(
    'pressure-load-error',
    SAMPLE,
    createLaunchFailureStep(/FROM blood_pressure.*ORDER BY date, time/),
    openBloodPressure,
    createHeadingStep('Your records didn’t open'),
  ),
  defineState('pressure-new', EMPTY, openBloodPressure),
  defineState('pressure-new-severe', EMPTY, openBloodPressure, createTypeStep('162', '88')),
  defineState('pressure-saved-severe', EMPTY, openBloodPressure, createTypeStep('162', '88'), 'Save'),
  defineState('pressure-swapped', EMPTY, openBloodPressure, createTypeStep('78', '124'), 'Save'),
  defineState('pressure-impossible', EMPTY, openBloodPressure, createTypeStep('1240', '78'), 'Save'),
  defineState('pressure-edit', SAMPLE, openBloodPressure, openLatestReading),
  defineState('summary', SAMPLE, openClinicSummary),
  defineState(
    'summary-left-out',
    SAMPLE,
    openClinicSummary,
    (page) => pressLocator(page, page.getByRole('checkbox', { name: /^Weight/ })),
    createScrollStep('Questions'),
  ),
  defineState('summary-empty', EMPTY, openClinicSummary),
  defineState('summary-after-loss', { scenario: 'ended' }, openClinicSummary),
  defineState('summary-error', EMPTY, openClinicSummary, createFailureStep(/\.pdf/), 'Share PDF'),
];
