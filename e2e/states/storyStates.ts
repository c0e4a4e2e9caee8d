import { openEntry, openNewEntry } from '../support/diary';
import { pressControl } from '../support/preview';
import {
  createHeadingStep,
  createPickStep,
  createRadioStep,
  createScrollStep,
  createSqlStep,
  createTabStep,
  defineState,
  SAMPLE,
} from './steps';

const TWINS = { scenario: 'twins' };
const BORN = { scenario: 'born' };
const LOSS = { scenario: 'ended' };
const SECOND = { scenario: 'second' };

const openEarlierList = ['Settings', 'Earlier pregnancies'];
const recordTwinBirth = [
  /^Baby has arrived/,
  async (page) => {
    await page.getByLabel('Birth weight (optional)').first().fill('2610');
    await page.getByLabel('Birth weight (optional)').last().fill('2380');
    await page.getByLabel('Length (optional)').last().fill('46');
  },
];

export const STORY_STATES = [
  defineState('welcome', BORN),
  defineState('welcome-later', { ...BORN, today: '2026-05-01' }, createScrollStep('Start a new pregnancy')),
  defineState(
    'welcome-twins',
    { ...TWINS, today: '2025-09-22' },
    recordTwinBirth,
    'Save',
    createHeadingStep('Pip and Dot'),
  ),
  defineState('birth-edit', BORN, /^The birth/, createScrollStep('Date of birth')),
  defineState('birth-twins', { ...TWINS, today: '2025-09-22' }, recordTwinBirth),
  defineState('birth-weight', BORN, createTabStep('Weights'), createRadioStep('Baby')),
  defineState('entry-after-day-330', { ...BORN, today: '2026-05-01' }, openNewEntry),
  defineState('babies-one', SAMPLE, 'Settings', /^Your baby/),
  defineState('babies-twins', TWINS, 'Settings', /^Your babies/),
  defineState('babies-back-to-one', TWINS, 'Settings', /^Your babies/, createRadioStep('One baby')),
  defineState('twins-graph', TWINS, createTabStep('Weights'), createRadioStep('Babies')),
  defineState('twins-mother', TWINS, createTabStep('Weights')),
  defineState('twins-weight-editor', TWINS, createTabStep('Weights'), createRadioStep('Babies'), 'Add'),
  defineState('twins-clinic', TWINS, 'Clinic visit'),
  defineState('twins-day', TWINS, createTabStep('Calendar'), /^Mon, Jun 23/),
  defineState('loss-appointments', SAMPLE, 'Settings', /^End this pregnancy/, (page) =>
    pressControl(page, 'checkbox', /^Maternity/),
  ),
  defineState('loss-settings', LOSS, 'Settings', createScrollStep('This pregnancy')),
  defineState('loss-entry', LOSS, (page) => openEntry(page, 'She waved at us')),
  defineState('loss-day', LOSS, createTabStep('Calendar'), /^Mon, Jun 23/),
  defineState('loss-shown', LOSS, createTabStep('Diary'), 'Show'),
  defineState('new-pregnancy', LOSS, 'Settings', /^Start a new pregnancy/),
  defineState(
    'due-date-new-pregnancy',
    SAMPLE,
    'Settings',
    /^Due date/,
    createPickStep(/^First day/, '2025-06-01'),
    'Save',
  ),
  defineState('earlier-pregnancies', SECOND, openEarlierList),
  defineState('earlier-delete', SECOND, openEarlierList, 'Delete Hana'),
  defineState('earlier-open', SECOND, openEarlierList, /^Hana/, createHeadingStep('Hana')),
  defineState(
    'earlier-unfinished',
    SECOND,
    createSqlStep('UPDATE pregnancy SET outcome = NULL, endDate = NULL'),
    openEarlierList,
    /^Hana/,
  ),
];
