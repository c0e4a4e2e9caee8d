import type { Pregnancy } from './pregnancyRecord';

/** `unfinished` is an earlier pregnancy without an outcome. */
export type PregnancyState = 'ongoing' | 'birth' | 'loss' | 'unfinished';

/** What the policy needs beyond the stored row. Both default to false. */
export interface PregnancyStatus {
  /** Another pregnancy has a later due date. */
  isEarlier?: boolean;
  /** The user has asked to see the photos and baby weights of a loss. */
  isRevealed?: boolean;
}

/** What a pregnancy's state shows. Views read these flags, and never the stored `outcome`. */
export interface PregnancyPolicy {
  /** Selects wording. */
  state: PregnancyState;
  /** Today's week, the days to go, the baby's size, and the week of a future date. */
  isCountdownVisible: boolean;
  isBirthVisible: boolean;
  isDueDateVisible: boolean;
  /** Names, and words that assume a baby. */
  isBabyVisible: boolean;
  /** Milestones and reference bands. */
  areReferencesVisible: boolean;
  /** Appointment titles outside the screens that the user opens to see them. */
  areAppointmentsVisible: boolean;
  areBabyWeightsVisible: boolean;
  arePhotosVisible: boolean;
}

const STATES_BY_OUTCOME = { birth: 'birth', ended: 'loss' } as const;

export function getPregnancyPolicy({
  outcome,
  isEarlier = false,
  isRevealed = false,
}: Pick<Pregnancy, 'outcome'> & PregnancyStatus): PregnancyPolicy {
  const stateWithoutOutcome = isEarlier ? 'unfinished' : 'ongoing';
  const state = outcome === null ? stateWithoutOutcome : STATES_BY_OUTCOME[outcome];
  return {
    state,
    isCountdownVisible: state === 'ongoing',
    isBirthVisible: state === 'birth',
    isDueDateVisible: state !== 'loss',
    isBabyVisible: state !== 'loss',
    areReferencesVisible: state !== 'loss',
    areAppointmentsVisible: state !== 'loss',
    areBabyWeightsVisible: state !== 'loss' || isRevealed,
    arePhotosVisible: state !== 'loss' || isRevealed,
  };
}
