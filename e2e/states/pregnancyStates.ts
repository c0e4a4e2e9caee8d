import { AT_TERM, endPregnancy } from './outcomeSteps';
import { createPickStep, createRadioStep, createScrollStep, defineState, EMPTY, SAMPLE } from './steps';

const SETUP = { today: '2025-06-25' };
const chooseOtherMethod = (name) => ['IVF, a scan, or another way', createRadioStep(name)];

export const PREGNANCY_STATES = [
  defineState('setup', SETUP),
  defineState('setup-picker', SETUP, /^Due date/),
  defineState('setup-due-date', SETUP, createPickStep(/^Due date/, '2025-10-10')),
  defineState('setup-out-of-range', SETUP, createPickStep(/^Due date/, '2026-08-01'), 'Save'),
  defineState(
    'setup-last-period',
    SETUP,
    createRadioStep('Calculate from last period'),
    createPickStep(/^First day/, '2025-01-03'),
  ),
  defineState(
    'setup-transfer',
    SETUP,
    chooseOtherMethod('IVF transfer'),
    createPickStep(/^Transfer date/, '2025-01-22'),
    createScrollStep('Restore'),
  ),
  defineState(
    'setup-scan',
    SETUP,
    chooseOtherMethod('An ultrasound scan'),
    createPickStep(/^Scan date/, '2025-03-14'),
    createScrollStep('Restore'),
  ),
  defineState('settings', SAMPLE, 'Settings'),
  defineState('settings-about', SAMPLE, 'Settings', createScrollStep('Version')),
  defineState('language', SAMPLE, 'Settings', /^Language/),
  defineState('region', SAMPLE, 'Settings', /^Region/),
  defineState('settings-undo-ending', SAMPLE, endPregnancy, 'Settings', /^Undo/),
  defineState(
    'due-date',
    SAMPLE,
    'Settings',
    /^Due date/,
    createRadioStep('I know my due date'),
    createPickStep(/^Due date/, '2025-10-15'),
  ),
  defineState('birth', AT_TERM, /^Baby has arrived/),
  defineState('ending', SAMPLE, 'Settings', /^End this pregnancy/),
  defineState('privacy', EMPTY, 'Settings', 'Privacy'),
  defineState('licenses', EMPTY, 'Settings', 'Licenses', /babel.runtime/),
];
