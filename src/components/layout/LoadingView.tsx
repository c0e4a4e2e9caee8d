import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/src/shared/theme/useTheme';

export function LoadingView(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t`Loading`} size="large" color={colors.accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
