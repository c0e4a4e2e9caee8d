import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { AppText } from './AppText';

const TONES = {
  tint: { background: 'surfaceTint', text: 'accent' },
  solid: { background: 'accent', text: 'onAccent' },
  success: { background: 'successTint', text: 'success' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  numberOfLines?: number;
  maxScale?: number;
}

/** A pill that cannot be pressed. Put it in a row, where it takes the width of its text. */
export function Badge({ label, tone = 'tint', numberOfLines, maxScale }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <AppText
        variant="smallLabel"
        color={TONES[tone].text}
        numberOfLines={numberOfLines}
        maxScale={maxScale}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: RADIUS.card, paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
