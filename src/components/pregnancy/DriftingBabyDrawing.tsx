import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { BabyDrawing } from './BabyDrawing';

const DRIFT_DISTANCE = 3;

/** The drawing is this much wider than its frame, so that its edge never drifts into view. */
const OVERSCAN = 2 * (DRIFT_DISTANCE + 1);

interface DriftingBabyDrawingProps {
  week: number;
  size: number;
}

/** The open pregnancy's drawing for the night panel. It moves while its screen is focused, unless motion is reduced. */
export function DriftingBabyDrawing({ week, size }: DriftingBabyDrawingProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useIsFocused() ? 'running' : 'paused';

  return (
    <View style={[styles.halo, { boxShadow: `0 0 ${size / 5}px ${colors.panelGlow}` }]}>
      <View style={[styles.frame, { width: size, height: size }]}>
        <Animated.View style={isMotionReduced ? undefined : [animations.drift, { animationPlayState }]}>
          <BabyDrawing week={week} hasTwins={hasTwins(pregnancy)} size={size + OVERSCAN} />
        </Animated.View>
      </View>
    </View>
  );
}

const animations = css.create({
  drift: {
    animationName: {
      from: { transform: [{ translateY: -DRIFT_DISTANCE }, { rotate: '-2deg' }] },
      to: { transform: [{ translateY: DRIFT_DISTANCE }, { rotate: '2deg' }] },
    },
    // The delay keeps the animation's frames out of the launch and of a screen transition.
    animationDelay: '1s',
    animationFillMode: 'backwards',
    animationDuration: '4s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  halo: { borderRadius: RADIUS.round },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.round },
});
