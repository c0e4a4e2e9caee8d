import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/src/shared/theme/useTheme';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.surfaceTint }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
