import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import { clampDate, type DateRange, type IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';
import { SPACING } from '@/src/shared/theme/metrics';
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
  /** Shows a button that removes the date. */
  onClear?: () => void;
  clearLabel?: string;
}

export function DateField({
  label,
  value,
  onChange,
  range,
  suggestedDate,
  error,
  accessory,
  onClear,
  clearLabel,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const initialDate = value ?? suggestedDate ?? today;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <PickerField
            label={label}
            valueText={value && formatFullDate(value)}
            placeholder={t`Choose a date`}
            icon="calendar-edit"
            accessory={accessory}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {value !== null && onClear && (
          <IconButton icon="close" label={clearLabel ?? t`Remove the date`} onPress={onClear} />
        )}
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
