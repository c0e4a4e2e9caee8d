import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DateField } from '@/src/components/fields/DateField';
import { Badge } from '@/src/components/text/Badge';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

interface RecordDateFieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  error?: string;
}

/** The date of an entry, a weight or an appointment, with its week label. */
export function RecordDateField({ value, onChange, error }: RecordDateFieldProps): ReactElement {
  const pregnancy = usePregnancy();
  return (
    <DateField
      label={t`Date`}
      value={value}
      onChange={onChange}
      range={getRecordDateRange(pregnancy.dueDate)}
      error={error}
      accessory={<Badge label={formatWeekLabel(pregnancy, value)} />}
    />
  );
}
