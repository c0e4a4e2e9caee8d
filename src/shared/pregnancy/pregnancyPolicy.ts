import type { Pregnancy } from './pregnancyRecord';

export type PregnancyState = 'ongoing' | 'birth' | 'loss';

/** What a pregnancy's state shows. Views read these flags, and never the stored `outcome`. */
export interface PregnancyPolicy {
  /** Selects wording. */
  state: PregnancyState;
  /** Today's week, the days to go, and the week of a future date. */
  isCountdownVisible: boolean;
  isBirthVisible: boolean;
  isDueDateVisible: boolean;
  /** Milestones and reference bands. */
  areReferencesVisible: boolean;
  areBabyWeightsVisible: boolean;
  arePhotosVisible: boolean;
}

const STATES_BY_OUTCOME = { birth: 'birth', ended: 'loss' } as const;

export function getPregnancyPolicy({ outcome }: Pick<Pregnancy, 'outcome'>): PregnancyPolicy {
  const state = outcome === null ? 'ongoing' : STATES_BY_OUTCOME[outcome];
  return {
    state,
    isCountdownVisible: state === 'ongoing',
    isBirthVisible: state === 'birth',
    isDueDateVisible: state !== 'loss',
    areReferencesVisible: state !== 'loss',
    areBabyWeightsVisible: state !== 'loss',
    arePhotosVisible: state !== 'loss',
  };
}
