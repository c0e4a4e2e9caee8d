import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Moon } from '@/src/components/pregnancy/Moon';
import { MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface MonthProgressIndicatorProps {
  currentMonth: number;
}

/** Ten moons, lit up to `currentMonth`, which has a ring. */
export function MonthProgressIndicator({ currentMonth }: MonthProgressIndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {MONTH_NUMBERS.map((month) => (
        <View key={month} style={styles.cell}>
          {month === currentMonth && <View style={[styles.ring, { borderColor: colors.accent }]} />}
          <Moon month={month <= currentMonth ? month : 0} size={20} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, height: 30, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: 29, height: 29, borderRadius: RADIUS.round, borderWidth: 2 },
});
