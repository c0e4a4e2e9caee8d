import { createHeadingStep, createPickStep, createSqlStep, defineState, EMPTY, SAMPLE } from './steps';

const damageDatabase = createSqlStep(
  "INSERT INTO diary_draft (id, content, updatedAt) VALUES ('a', '{', '')",
);
const startOver = [damageDatabase, /^Start over/, 'Start over'];
const openToday = [startOver, createPickStep(/^Due date/, '2025-10-10'), 'Save', createHeadingStep('Today')];

export const RECOVERY_STATES = [
  defineState('launch-error', { fault: 'database-error' }),
  defineState('launch-error-options', { fault: 'database-error' }, 'That doesn’t help'),
  defineState(
    'launch-newer-database',
    EMPTY,
    createSqlStep('PRAGMA user_version = 99', 'DELETE FROM settings'),
  ),
  defineState('recovery', EMPTY, createSqlStep("UPDATE pregnancy SET dueDate = 'invalid'")),
  defineState('recovery-damaged', SAMPLE, damageDatabase),
  defineState('recovery-start-over', SAMPLE, damageDatabase, /^Start over/),
  defineState('recovery-kept', SAMPLE, damageDatabase, /^Keep what/, createHeadingStep('Today')),
  defineState('found-photos-setup', SAMPLE, startOver, createHeadingStep('Tenmoon')),
  defineState('found-photos-today', SAMPLE, openToday),
  defineState('found-photos', SAMPLE, openToday, /photos were found/),
  defineState(
    'found-photos-kept',
    SAMPLE,
    openToday,
    /photos were found/,
    /^Keep them/,
    createHeadingStep('Back in your diary'),
  ),
];
