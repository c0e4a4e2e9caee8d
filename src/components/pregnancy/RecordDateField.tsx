import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { DateField } from '@/src/components/fields/DateField';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import type { DateRange, IsoDate } from '@/src/shared/dates/calendarDate';
import { formatRangeRequest } from '@/src/shared/dates/dateText';
import { getRecordDateRange } from '@/src/shared/pregnancy/gestation';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

interface RecordDateFieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  error?: string;
  label?: string;
  /** Defaults to the range of an entry or a weight. */
  range?: DateRange;
  /** Replaces the week label of `value`. */
  weekLabel?: string | null;
}

/** The date of a record, with its week label. While it has no date, it names the allowed range. */
export function RecordDateField({
  value,
  onChange,
  error,
  label,
  range,
  weekLabel,
}: RecordDateFieldProps): ReactElement {
  const pregnancy = usePregnancy();
  const allowedRange = range ?? getRecordDateRange(pregnancy.dueDate);

  return (
    <>
      <DateField
        label={label ?? t`Date`}
        value={value}
        onChange={onChange}
        range={allowedRange}
        error={error}
        accessory={value && <Badge label={weekLabel ?? formatWeekLabel(pregnancy, value)} />}
      />
      {value === null && !error && (
        <AppText variant="caption" color="textSecondary">
          {formatRangeRequest(allowedRange)}
        </AppText>
      )}
    </>
  );
}
