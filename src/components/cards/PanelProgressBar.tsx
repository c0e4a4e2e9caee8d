import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface PanelProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A progress bar for the night panel. */
export function PanelProgressBar({ label, fraction }: PanelProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = 100 * fraction;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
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
