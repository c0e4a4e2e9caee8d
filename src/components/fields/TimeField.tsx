import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/buttons/IconButton';
import type { ClockTime } from '@/src/shared/dates/calendarDate';
import { SPACING } from '@/src/shared/theme/metrics';
import { RequiredTimeField } from './RequiredTimeField';

interface TimeFieldProps {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
}

export function TimeField({ value, onChange }: TimeFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <RequiredTimeField label={t`Time (optional)`} value={value} onChange={onChange} />
      </View>
      {value !== null && (
        <IconButton icon="close" label={t`Remove the time`} onPress={() => onChange(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
