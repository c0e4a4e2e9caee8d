import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

interface WeightSubjectSwitchProps {
  value: WeightSubject;
  onChange: (subject: WeightSubject) => void;
}

export function WeightSubjectSwitch({ value, onChange }: WeightSubjectSwitchProps): ReactElement {
  const babies = useActiveBabies();
  const options = [
    { value: 'mother', label: t`Mother` },
    { value: 'baby', label: babies.length > 1 ? t`Babies` : t`Baby` },
  ] as const;
  return <SegmentedControl label={t`Whose weight`} options={options} value={value} onChange={onChange} />;
}
