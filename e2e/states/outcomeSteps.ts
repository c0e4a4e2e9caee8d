import { createFillStep, createPickStep } from './steps';

export const AT_TERM = { scenario: 'sample', today: '2025-10-06' };

export const endPregnancy = ['Settings', /^End this pregnancy/, 'Stop counting'];
export const recordBirth = [
  /^Baby has arrived/,
  createPickStep(/^Date of birth/, '2025-10-03'),
  createFillStep('Birth weight (optional)', '3380'),
  'Save',
];
