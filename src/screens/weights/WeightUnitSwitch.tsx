import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { WEIGHT_MEASURES } from '@/src/shared/measures/measures';
import { formatMeasureSymbols } from '@/src/shared/measures/measureText';
import type { WeightUnit } from '@/src/shared/settings/settings';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

interface WeightUnitSwitchProps {
  subject: WeightSubject;
  value: WeightUnit;
  onChange: (weightUnit: WeightUnit) => void;
}

export function WeightUnitSwitch({ subject, value, onChange }: WeightUnitSwitchProps): ReactElement {
  // A baby has pounds and ounces under both `lb` and `st`, so one option stands for the one that was set.
  const [initialUnit] = useState(value);
  const imperialUnit = value === 'kg' ? initialUnit : value;
  const units: WeightUnit[] =
    subject === 'mother' ? ['kg', 'lb', 'st'] : ['kg', imperialUnit === 'st' ? 'st' : 'lb'];
  const options = units.map((unit) => ({
    value: unit,
    label: formatMeasureSymbols(WEIGHT_MEASURES[subject][unit]),
  }));
  return <SegmentedControl label={t`Units`} options={options} value={value} onChange={onChange} />;
}
