import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_INTERVAL_MS } from '@/src/shared/hooks/useGuardedPress';
import { useServices } from '@/src/shared/services/useServices';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PressableView } from './PressableView';
const MIN_DIAMETER = 170;
const MAX_DIAMETER = 220;
const SCREEN_HEIGHT_FRACTION = 0.23;

interface RoundButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A screen's one large button, at the bottom. It plays a haptic, and takes a double tap as one. */
export function RoundButton({ label, onPress, children }: RoundButtonProps): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const diameter = Math.min(Math.max(height * SCREEN_HEIGHT_FRACTION, MIN_DIAMETER), MAX_DIAMETER);
  const lastPressMs = useRef(0);

  function handlePress(): void {
    const nowMs = clock.getNow().getTime();
    if (Math.abs(nowMs - lastPressMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = nowMs;
    // A phone without a vibrator rejects.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
    onPress();
  }

  return (
    <PressableView
      aria-label={label}
      onPress={handlePress}
      style={[
        styles.ring,
        {
          width: diameter,
          height: diameter,
          marginBottom: insets.bottom + SPACING.sm,
          backgroundColor: colors.surfaceTint,
        },
      ]}
    >
      <View style={[styles.face, { backgroundColor: colors.accent }]}>{children}</View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginTop: SPACING.sm, padding: 10, borderRadius: RADIUS.round },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
