import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/src/shared/theme/useTheme';

const START_OPACITY = 0.7;
const FADE_DURATION_MS = 900;

/** Fills its row with a color that fades once after mount. Reanimated skips the fade under reduced motion. */
export function RowFlash(): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(START_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(0, { duration: FADE_DURATION_MS })), [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.progressTrack }, fadeStyle]} />
  );
}
