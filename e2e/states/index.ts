import { BACKUP_STATES } from './backupStates';
import { DIARY_STATES } from './diaryStates';
import { PREGNANCY_STATES } from './pregnancyStates';
import { RECOVERY_STATES } from './recoveryStates';
import { STORY_STATES } from './storyStates';
import { WEIGHT_STATES } from './weightStates';

/**
 * Every screen and state, as `{ name, options, prepare }`: the preview's query, and the steps that reach the state.
 * The screenshots and the accessibility test both visit this list.
 */
export const SCREEN_STATES = [
  ...PREGNANCY_STATES,
  ...DIARY_STATES,
  ...WEIGHT_STATES,
  ...BACKUP_STATES,
  ...STORY_STATES,
  ...RECOVERY_STATES,
];
