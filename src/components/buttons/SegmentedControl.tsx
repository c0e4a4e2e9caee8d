import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { playSelectionHaptic } from './playSelectionHaptic';
import { PressableView } from './PressableView';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Use it on a `surface` background. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.background }, style]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <PressableView
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.pill, isChecked && { backgroundColor: colors.accent }]}>
              <AppText
                variant="label"
                color={isChecked ? 'onAccent' : 'textPrimary'}
                align="center"
                numberOfLines={2}
                maxScale={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </PressableView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.sheet },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  pill: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.sheet },
});
