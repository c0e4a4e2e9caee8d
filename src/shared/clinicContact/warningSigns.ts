import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { EARLY_TERM_WEEK, SECOND_TRIMESTER_WEEK } from '@/src/shared/pregnancy/gestation';
import type { PregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
export interface WarningSignGroup {
  heading: MessageDescriptor;
  signs: MessageDescriptor[];
}

export const EMERGENCY_SIGNS: WarningSignGroup = {
  heading: msg`Call emergency services`,
  signs: [
    msg`Heavy bleeding, or clots`,
    msg`Sharp pain in your belly, or pain that does not stop`,
    msg`Any sign below, if you cannot reach your clinic`,
  ],
};

const PREGNANCY_SIGNS: WarningSignGroup = {
  heading: msg`During pregnancy`,
  signs: [
    msg`Your baby moves less, differently or not at all. Call again each time it happens.`,
    msg`Any bleeding or spotting`,
    msg`Your waters break, or fluid leaks`,
    msg`Regular or painful contractions`,
    msg`New pain that stays, high in your belly or under your right ribs`,
    msg`Itching, above all on your palms and soles`,
    msg`It hurts to pee, or you cannot pee`,
  ],
};

const EARLY_SIGNS: WarningSignGroup = {
  heading: msg`In the first weeks of pregnancy`,
  signs: [
    msg`Pain low in your belly, on one side`,
    msg`Bleeding, or a brown watery discharge`,
    msg`Pain at the tip of your shoulder`,
  ],
};

const PRETERM_SIGNS: WarningSignGroup = {
  heading: msg`Before 37 weeks`,
  signs: [
    msg`Contractions that keep coming, or cramps like a period’s`,
    msg`Belly cramps, with or without diarrhea`,
    msg`Pressure in your pelvis, or a dull ache low in your back`,
    msg`A change in your discharge`,
  ],
};

const GENERAL_SIGNS: WarningSignGroup = {
  heading: msg`At any time`,
  signs: [
    msg`A headache that is severe, stays or gets worse`,
    msg`Changes in your vision`,
    msg`Trouble breathing`,
    msg`Chest pain, or a racing heart`,
    msg`Dizziness or fainting`,
    msg`A fever of 38 °C (100.4 °F) or more`,
    msg`Swollen hands, face or legs`,
    msg`A leg or an arm that is swollen, red or painful`,
    msg`Severe nausea, or vomiting that does not stop`,
    msg`Overwhelming tiredness`,
  ],
};

const AFTER_PREGNANCY_SIGNS: WarningSignGroup = {
  heading: msg`For a year after pregnancy`,
  signs: [msg`A discharge that smells bad`, msg`Heavy bleeding, which is an emergency`],
};

interface WarningSignOptions extends Pick<PregnancyPolicy, 'isCountdownVisible' | 'isBabyVisible'> {
  /** Today's week, or the week in which the pregnancy ended. */
  week: number;
}

/** Returns the signs for which to call the clinic, with those of the user's stage first. */
export function getWarningSignGroups({
  isCountdownVisible,
  isBabyVisible,
  week,
}: WarningSignOptions): WarningSignGroup[] {
  const harmSign = isBabyVisible
    ? msg`Thoughts of harming yourself or your baby`
    : msg`Thoughts of harming yourself`;
  const generalSigns = { ...GENERAL_SIGNS, signs: [...GENERAL_SIGNS.signs, harmSign] };
  const earlySigns = week < SECOND_TRIMESTER_WEEK ? [EARLY_SIGNS] : [];
  if (!isCountdownVisible) return [AFTER_PREGNANCY_SIGNS, ...earlySigns, generalSigns];
  const pretermSigns = week >= SECOND_TRIMESTER_WEEK && week < EARLY_TERM_WEEK ? [PRETERM_SIGNS] : [];
  // A birth may not have been recorded yet.
  return [...earlySigns, PREGNANCY_SIGNS, ...pretermSigns, generalSigns, AFTER_PREGNANCY_SIGNS];
}
