import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { IconMedallion } from '@/src/components/status/IconMedallion';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { StatusView } from '@/src/components/status/StatusView';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';

interface NoPictureViewProps {
  /** The query that loads the picture's photos. */
  query?: UseQueryResult;
}

/** A whole screen, for a picture that is loading or that the pregnancy's state does not allow. */
export function NoPictureView({ query }: NoPictureViewProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <ScreenHeader title={t`Share a picture`} exit="back" />
      {query && query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <StatusView
          illustration={<IconMedallion icon="leaf" />}
          title={t`Nothing to share here`}
          message={t`Everything that you kept is in your diary.`}
        >
          <Button label={t`Go back`} onPress={() => navigation.goBack()} />
        </StatusView>
      )}
    </>
  );
}
