import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { getActiveBabyNumbers, type BabyNumber } from '@/src/shared/babies/babyRecord';
import { useBabyLabel } from '@/src/shared/babies/useBabies';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

const MOTHER_OPTION = 0 as const;

interface WeightOwnerSwitchProps {
  /** Null for the mother. */
  value: BabyNumber | null;
  onChange: (babyNumber: BabyNumber | null) => void;
  /** A stored weight can move between twins, but not between the mother and a baby. */
  storedSubject: WeightSubject | undefined;
}

export function WeightOwnerSwitch({
  value,
  onChange,
  storedSubject,
}: WeightOwnerSwitchProps): ReactElement | null {
  const babyNumbers = getActiveBabyNumbers(usePregnancy());
  const { areBabyWeightsVisible } = usePregnancyPolicy();
  const getBabyLabel = useBabyLabel();
  const options = [
    ...(storedSubject ? [] : [{ value: MOTHER_OPTION, label: t`Mother` }]),
    ...(storedSubject === 'mother' ? [] : babyNumbers).map((babyNumber) => ({
      value: babyNumber,
      label: getBabyLabel(babyNumber),
    })),
  ];
  if (options.length < 2 || !areBabyWeightsVisible) return null;
  return (
    <SegmentedControl
      label={t`Whose weight`}
      options={options}
      value={value ?? MOTHER_OPTION}
      onChange={(option) => onChange(option === MOTHER_OPTION ? null : option)}
    />
  );
}
