import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/src/shared/theme/useTheme';
import { LoadErrorView } from './LoadErrorView';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { colors } = useTheme();
  if (query.isError) return <LoadErrorView onRetry={() => void query.refetch()} />;
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
