import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyDate } from '@/src/shared/keyDates/keyDates';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const DOT_SIZE = 14;
const HALO_SIZE = 26;

interface TimelineMarkerProps {
  type: KeyDate['type'];
  /** Fills the dot. */
  isReached: boolean;
}

/** One row's segment of the timeline, with its dot. The dot of a stored record is green. */
export function TimelineMarker({ type, isReached }: TimelineMarkerProps): ReactElement {
  const { colors } = useTheme();
  const dotColor = type === 'appointment' || type === 'savedDate' ? colors.success : colors.accent;
  const hasHalo = type === 'today' || type === 'birth' || type === 'dueDate';
  return (
    <View style={styles.marker}>
      <View style={[styles.line, { backgroundColor: colors.progressTrack }]} />
      <View style={[styles.halo, hasHalo && { backgroundColor: colors.progressTrack }]}>
        <View
          style={[
            styles.dot,
            { borderColor: dotColor, backgroundColor: isReached ? dotColor : colors.surface },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2.5, borderRadius: RADIUS.round },
});
