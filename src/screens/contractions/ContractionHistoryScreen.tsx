import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CallButton } from '@/src/components/care/CallButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { CardList } from '@/src/components/lists/CardList';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useContractions } from '@/src/shared/contractions/useContractions';
import { ContractionRow } from './ContractionRow';

export function ContractionHistoryScreen(): ReactElement {
  const { query } = useContractions();
  const latestFirst = query.data && [...query.data].reverse();
  return (
    <>
      <ScreenHeader title={t`All contractions`} exit="back" actions={<CallButton />} />
      {latestFirst ? (
        <CardList
          items={latestFirst}
          renderItem={(contraction, index) => (
            <ContractionRow contraction={contraction} previous={latestFirst[index + 1]} />
          )}
          emptyText={t`No contractions were timed.`}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
