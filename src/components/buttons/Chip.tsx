import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { playSelectionHaptic } from './playSelectionHaptic';
import { PressableView } from './PressableView';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  /** The filled look. Pass the matching role and state, such as `role="radio"` with `aria-checked`. */
  isActive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isActive = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableView
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.chip,
        isActive
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.progressTrack },
        style,
      ]}
      {...pressableProps}
    >
      <AppText variant="captionLabel" color={isActive ? 'onAccent' : 'textPrimary'} maxScale={1.5}>
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
