import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Two taps this close in time and position are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
export const DOUBLE_TAP_DISTANCE = 32;

interface Tap {
  controlId: string;
  timestamp: number;
  x: number;
  y: number;
}

let lastTap: Tap | null = null;

/** Returns false for the second half of a double tap that began on another control. */
function acceptTap(tap: Tap): boolean {
  const isSecondHalf =
    lastTap !== null &&
    tap.controlId !== lastTap.controlId &&
    Math.abs(tap.timestamp - lastTap.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isSecondHalf) lastTap = tap;
  return !isSecondHalf;
}

/**
 * Returns a press handler that calls `onPress`, unless the control has appeared or moved under the user's finger
 * since a tap a moment ago. A screen reader's or a keyboard's press has no position, and always counts.
 */
export function useGuardedPress(onPress: () => void): (event?: GestureResponderEvent) => void {
  const controlId = useId();

  return (event) => {
    if (!event?.nativeEvent.pageY) return onPress();
    // The native timestamp is that of the touch, even if a render delayed its delivery. The web has only the other.
    const { pageX: x, pageY: y } = event.nativeEvent;
    const timestamp = event.nativeEvent.timestamp ?? event.timeStamp;
    if (acceptTap({ controlId, timestamp, x, y })) onPress();
  };
}
