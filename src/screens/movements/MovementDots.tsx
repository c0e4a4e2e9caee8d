import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET_MOVEMENT_COUNT } from '@/src/shared/movements/movementRules';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface MovementDotsProps {
  count: number;
}

export function MovementDots({ count }: MovementDotsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: TARGET_MOVEMENT_COUNT }, (_value, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: index < count ? colors.accent : colors.progressTrack }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 20, height: 20, borderRadius: RADIUS.round },
});
