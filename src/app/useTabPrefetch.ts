import { useEffect, useEffectEvent } from 'react';
import { usePrefetch } from '@/src/shared/database/useStorage';
import { DRAFTS_QUERY, SUMMARIES_QUERY } from '@/src/shared/diary/useDiary';
import { createWeightsQuery } from '@/src/shared/weights/useWeights';

/** Long enough for Today to be painted first. */
const PREFETCH_DELAY_MS = 300;

const TAB_QUERIES = [SUMMARIES_QUERY, DRAFTS_QUERY, createWeightsQuery('mother'), createWeightsQuery('baby')];

/** Loads the other tabs' records soon after launch, so that each opens complete in one render. */
export function useTabPrefetch(): void {
  const prefetchQuery = useEffectEvent(usePrefetch());

  useEffect(() => {
    const timeout = setTimeout(() => {
      for (const query of TAB_QUERIES) prefetchQuery(query);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
}
