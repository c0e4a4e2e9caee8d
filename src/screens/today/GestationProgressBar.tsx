import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getProgressFraction } from '@/src/shared/pregnancy/gestation';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface GestationProgressBarProps {
  gestDay: number;
}

export function GestationProgressBar({ gestDay }: GestationProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = 100 * getProgressFraction(gestDay);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`Progress to your due date`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={[styles.track, { backgroundColor: colors.panelTrack }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.panelProgress }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
