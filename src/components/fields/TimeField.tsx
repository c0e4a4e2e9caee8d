import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import type { ClockTime } from '@/src/shared/dates/calendarDate';
import { formatTime } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';
import { SPACING } from '@/src/shared/theme/metrics';
import { PickerField } from './PickerField';

const SUGGESTED_TIME = '10:00';

interface TimeFieldProps {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useServices();
  const { uses24HourClock } = useLocalClock();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <PickerField
          label={t`Time (optional)`}
          valueText={value && formatTime(value, uses24HourClock)}
          placeholder={t`Add a time`}
          icon="clock-edit-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {value !== null && (
        <IconButton icon="close" label={t`Remove the time`} onPress={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <TimePicker
          title={t`Time`}
          initialValue={value ?? SUGGESTED_TIME}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
