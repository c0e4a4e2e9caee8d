import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { weightRecordSchema, type WeightSubject } from '@/src/shared/weights/weightRecord';
import { formatSubjectName } from '@/src/shared/weights/weightText';

interface WeightSubjectSwitchProps {
  value: WeightSubject;
  onChange: (subject: WeightSubject) => void;
}

export function WeightSubjectSwitch({ value, onChange }: WeightSubjectSwitchProps): ReactElement {
  const options = weightRecordSchema.shape.subject.options.map((subject) => ({
    value: subject,
    label: formatSubjectName(subject),
  }));
  return <SegmentedControl label={t`Whose weight`} options={options} value={value} onChange={onChange} />;
}
