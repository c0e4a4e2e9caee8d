import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/src/shared/theme/metrics';

/** Lays its children out side by side, and wraps them when they do not fit. */
export function Row({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
