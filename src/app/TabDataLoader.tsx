import { useEffect, useState, type ReactElement } from 'react';
import { useDiaryDrafts, useDiarySummaries, useStoredPhotoKinds } from '@/src/shared/diary/useDiary';
import { useWeights } from '@/src/shared/weights/useWeights';

/** Long enough for Today to be painted first. */
const LOAD_DELAY_MS = 300;

function TabQueries(): null {
  useDiarySummaries();
  useDiaryDrafts();
  useStoredPhotoKinds();
  useWeights('mother');
  useWeights('baby');
  return null;
}

/** Loads the other tabs' records soon after launch, so that each opens complete in one render. */
export function TabDataLoader(): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsStarted(true), LOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isStarted ? <TabQueries /> : null;
}
