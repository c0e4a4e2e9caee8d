import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/src/shared/theme/useTheme';

const BAR_WIDTH = 5;
const END_INSET = 16;

interface TestWindowBarProps {
  isFirstDay?: boolean;
  isLastDay?: boolean;
}

/** One row's segment of the bar that runs along a test window. */
export function TestWindowBar({ isFirstDay, isLastDay }: TestWindowBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID="test-window-bar"
      style={[
        styles.bar,
        { backgroundColor: colors.decorative },
        isFirstDay && styles.first,
        isLastDay && styles.last,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The negative `top` covers the row's border.
  bar: { position: 'absolute', top: -1, bottom: 0, left: 5, width: BAR_WIDTH },
  first: { top: END_INSET, borderTopLeftRadius: BAR_WIDTH, borderTopRightRadius: BAR_WIDTH },
  last: { bottom: END_INSET, borderBottomLeftRadius: BAR_WIDTH, borderBottomRightRadius: BAR_WIDTH },
});
