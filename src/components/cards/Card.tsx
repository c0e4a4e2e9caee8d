import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const themedStyle = { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` };
  return <View style={[styles.card, themedStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
