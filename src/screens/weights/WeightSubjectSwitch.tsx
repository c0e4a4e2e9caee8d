import type { ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { weightRecordSchema, type WeightSubject } from '@/src/shared/weights/weightRecord';
import { WEIGHT_SUBJECT_LABELS } from '@/src/shared/weights/weightText';

const OPTIONS = weightRecordSchema.shape.subject.options.map((value) => ({
  value,
  label: WEIGHT_SUBJECT_LABELS[value],
}));

interface WeightSubjectSwitchProps {
  value: WeightSubject;
  onChange: (subject: WeightSubject) => void;
}

export function WeightSubjectSwitch({ value, onChange }: WeightSubjectSwitchProps): ReactElement {
  return <SegmentedControl label="Whose weight" options={OPTIONS} value={value} onChange={onChange} />;
}
