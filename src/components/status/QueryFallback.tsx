import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { LoadingView } from '@/src/components/layout/LoadingView';
import { LoadErrorView } from './LoadErrorView';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  return query.error ? (
    <LoadErrorView error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    <LoadingView />
  );
}
