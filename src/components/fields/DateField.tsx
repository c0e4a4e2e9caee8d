import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { clampDate, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';
import { FieldError } from './FieldError';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** The dates that the picker offers. */
  range?: DateRange;
  /** Where the picker starts while `value` is null. Defaults to today. */
  suggestedDate?: IsoDate;
  error?: string;
  accessory?: ReactNode;
}

export function DateField({
  label,
  value,
  onChange,
  range,
  suggestedDate,
  error,
  accessory,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const initialDate = value ?? suggestedDate ?? today;
  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatFullDate(value)}
        placeholder={t`Choose a date`}
        icon="calendar-edit"
        accessory={accessory}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={error} />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialValue={range ? clampDate(initialDate, range) : initialDate}
          range={range}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
