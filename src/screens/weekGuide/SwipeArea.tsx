import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const SWIPE_VELOCITY = 500;
/** The drag at which the content has faded out. */
const FADE_DISTANCE = 260;
/** The system's back gesture starts within this distance of the left edge. */
const EDGE_WIDTH = 24;
const SETTLE_DURATION_MS = 220;

export interface SwipeProps {
  /** Areas that share it move together. */
  dragOffset: SharedValue<number>;
  /** `step` is 1 for a swipe to the left, and −1 for one to the right. */
  onSwipe: (step: number) => void;
}

interface SwipeAreaProps extends SwipeProps {
  children: ReactNode;
}

/** Follows a horizontal drag, and leaves a vertical one to the surrounding scroll view. */
export function SwipeArea({ dragOffset, onSwipe, children }: SwipeAreaProps): ReactElement {
  const dragStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(dragOffset.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: dragOffset.get() }],
  }));

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -EDGE_WIDTH })
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && (Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY)) {
        const step = translationX < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, step);
        // The next page enters from the other side.
        dragOffset.set(step * FADE_DISTANCE);
      }
      dragOffset.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
