import { BACKUP_STATES } from './backupStates';
import { CALENDAR_STATES } from './calendarStates';
import { DIARY_STATES } from './diaryStates';
import { PICTURE_STATES } from './pictureStates';
import { PREGNANCY_STATES } from './pregnancyStates';
import { RECOVERY_STATES } from './recoveryStates';
import { STORY_STATES } from './storyStates';
import { TODAY_STATES } from './todayStates';
import { TOOL_STATES } from './toolStates';
import { WEIGHT_STATES } from './weightStates';

/**
 * Every screen and state, as `{ name, options, prepare }`: the preview's query, and the steps that reach the state.
 * The screenshots and the accessibility test both visit this list.
 */
export const SCREEN_STATES = [
  ...PREGNANCY_STATES,
  ...TODAY_STATES,
  ...CALENDAR_STATES,
  ...PICTURE_STATES,
  ...TOOL_STATES,
  ...DIARY_STATES,
  ...WEIGHT_STATES,
  ...BACKUP_STATES,
  ...STORY_STATES,
  ...RECOVERY_STATES,
];
