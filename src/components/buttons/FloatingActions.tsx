import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** The bottom padding that lets a list's last row scroll clear of the buttons. */
export const FLOATING_ACTIONS_CLEARANCE = 96;

interface FloatingActionsProps {
  children: ReactNode;
}

/** Holds buttons over the bottom right corner of a list, within reach of a thumb. */
export function FloatingActions({ children }: FloatingActionsProps): ReactElement {
  const { colors } = useTheme();
  const themedStyle = { backgroundColor: colors.surfaceTint, boxShadow: `0 4px 14px -4px ${colors.scrim}` };
  return <View style={[styles.actions, themedStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    borderRadius: RADIUS.sheet,
  },
});
