import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PressableView } from './PressableView';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'surfaceTint', text: 'accent' },
  danger: { background: 'surfaceTint', text: 'danger' },
  text: { background: null, text: 'accent' },
  dangerText: { background: null, text: 'danger' },
} satisfies Record<string, { background: ColorName | null; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A shorter button whose text grows less, for headers and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = VARIANTS[variant];
  return (
    <PressableView
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        background && !isCompact && styles.tall,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={text} />}
      <AppText
        variant="label"
        color={text}
        align="center"
        maxScale={isCompact ? 1.4 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  tall: { minHeight: 52, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
