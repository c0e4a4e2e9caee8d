import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DateField } from '@/src/components/fields/DateField';
import { RequiredTimeField } from '@/src/components/fields/RequiredTimeField';
import { Divider } from '@/src/components/layout/Divider';
import type { WallClock } from '@/src/shared/dates/instantText';

interface InstantFieldProps {
  value: WallClock;
  onChange: (value: WallClock) => void;
  error: string | undefined;
}

export function InstantField({ value, onChange, error }: InstantFieldProps): ReactElement {
  return (
    <>
      <RequiredTimeField
        label={t`Time`}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
      />
      <Divider />
      <DateField
        label={t`Date`}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
        error={error}
      />
    </>
  );
}
