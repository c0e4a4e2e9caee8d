import { useEffect, useEffectEvent } from 'react';
import { usePrefetch } from '@/src/shared/database/useStorage';
import { DRAFTS_QUERY, SUMMARIES_QUERY } from '@/src/shared/diary/useDiary';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { scopeQuery } from '@/src/shared/pregnancy/usePregnancyQuery';
import { createWeightsQuery } from '@/src/shared/weights/useWeights';

/** Long enough for Today to be painted first. */
const PREFETCH_DELAY_MS = 300;

const TAB_QUERIES = [SUMMARIES_QUERY, DRAFTS_QUERY, createWeightsQuery('mother'), createWeightsQuery('baby')];

/** Loads the other tabs' records soon after launch, so that each opens complete in one render. */
export function useTabPrefetch(): void {
  const prefetchQuery = useEffectEvent(usePrefetch());
  const pregnancyId = usePregnancy().id;

  useEffect(() => {
    const timeout = setTimeout(() => {
      for (const query of TAB_QUERIES) prefetchQuery(scopeQuery<unknown>(query, pregnancyId));
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [pregnancyId]);
}
