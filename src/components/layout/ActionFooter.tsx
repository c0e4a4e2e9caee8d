import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/src/shared/theme/metrics';

interface ActionFooterProps {
  children: ReactNode;
}

/** A screen's main buttons, below its scrolling body and above the home bar. */
export function ActionFooter({ children }: ActionFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
