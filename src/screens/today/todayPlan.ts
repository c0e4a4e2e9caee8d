import { EARLY_TERM_WEEK, THIRD_TRIMESTER_WEEK } from '@/src/shared/pregnancy/gestation';
import type { PregnancyState } from '@/src/shared/pregnancy/pregnancyPolicy';

/** Most twins are born before 37 weeks. */
const TWINS_LAST_WEEKS_START = 34;

/** The hospital bag appears this many weeks before the last weeks. */
const PACKING_WEEK_COUNT = 3;

export type ActionId =
  | 'write'
  | 'bellyPhoto'
  | 'addWeight'
  | 'addBloodPressure'
  | 'whenToCall'
  | 'contractions'
  | 'movements'
  | 'bloodPressure'
  | 'hospitalBag'
  | 'keyDates'
  | 'reminders';

export interface TodayStatus {
  state: PregnancyState;
  isEarlier: boolean;
  week: number;
  hasTwins: boolean;
  hasBloodPressure: boolean;
}

/** What Today offers beside its fixed cards. */
export interface TodayPlan {
  /** Three, which More follows. */
  quickActionIds: ActionId[];
  /** The ways to add a record that are not quick actions. More shows them above the tools. */
  extraActionIds: ActionId[];
  toolIds: ActionId[];
  isHospitalBagOffered: boolean;
  isBirthOffered: boolean;
}

function listQuickActionIds(
  { state, week, hasBloodPressure }: TodayStatus,
  isLastWeeks: boolean,
): ActionId[] {
  const measurementId = hasBloodPressure ? 'addBloodPressure' : 'addWeight';
  if (state !== 'ongoing') return ['write', measurementId, 'whenToCall'];
  if (isLastWeeks) return ['contractions', 'movements', 'whenToCall'];
  if (week < THIRD_TRIMESTER_WEEK) return ['write', 'bellyPhoto', measurementId];
  return [hasBloodPressure ? 'addBloodPressure' : 'write', 'bellyPhoto', 'movements'];
}

function listToolIds({ state, isEarlier }: TodayStatus): ActionId[] {
  if (state === 'ongoing') {
    return [
      'whenToCall',
      'contractions',
      'movements',
      'bloodPressure',
      'hospitalBag',
      'keyDates',
      'reminders',
    ];
  }
  const toolIds: ActionId[] = ['whenToCall', 'bloodPressure'];
  if (state !== 'loss') toolIds.push('contractions', 'movements', 'keyDates');
  if (!isEarlier) toolIds.push('reminders');
  return toolIds;
}

export function getTodayPlan(status: TodayStatus): TodayPlan {
  const isOngoing = status.state === 'ongoing';
  const lastWeeksStart = status.hasTwins ? TWINS_LAST_WEEKS_START : EARLY_TERM_WEEK;
  const isLastWeeks = isOngoing && status.week >= lastWeeksStart;
  const quickActionIds = listQuickActionIds(status, isLastWeeks);
  const recordActionIds: ActionId[] = isOngoing
    ? ['write', 'bellyPhoto', 'addWeight']
    : ['write', 'addWeight'];
  return {
    quickActionIds,
    extraActionIds: recordActionIds.filter((actionId) => !quickActionIds.includes(actionId)),
    toolIds: listToolIds(status),
    isHospitalBagOffered: isOngoing && status.week >= lastWeeksStart - PACKING_WEEK_COUNT,
    isBirthOffered: isLastWeeks,
  };
}
