import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

interface DiaryFallbackProps {
  title: string;
  query: Pick<UseQueryResult, 'data' | 'error' | 'refetch'>;
}

/** A whole diary screen whose content is loading, failed to load, or no longer exists. */
export function DiaryFallback({ title, query }: DiaryFallbackProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <ScreenHeader title={title} exit="back" />
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <StatusView
          illustration={<IconMedallion icon="book-search-outline" />}
          title={t`No longer here`}
          message={t`It was deleted, or replaced when a backup was restored.`}
        >
          <Button label={t`Go back`} onPress={() => navigation.goBack()} />
        </StatusView>
      )}
    </>
  );
}
