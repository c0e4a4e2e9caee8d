import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { APPOINTMENTS_QUERY } from '@/src/shared/appointments/useAppointmentRecords';
import { BABIES_QUERY } from '@/src/shared/babies/useBabies';
import {
  BLOOD_PRESSURES_QUERY,
  createLatestBloodPressureQuery,
} from '@/src/shared/bloodPressure/useBloodPressures';
import { CLINIC_CONTACT_QUERY } from '@/src/shared/clinicContact/useClinicContact';
import { CONTRACTIONS_QUERY, WATER_BREAK_QUERY } from '@/src/shared/contractions/useContractions';
import type { AppStorage } from '@/src/shared/database/AppStorage';
import { buildQueryOptions, type StorageQuery } from '@/src/shared/database/useStorage';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createLatestSummaryQuery, DRAFTS_QUERY, SUMMARIES_QUERY } from '@/src/shared/diary/useDiary';
import { FOUND_PHOTOS_QUERY } from '@/src/shared/diary/useFoundPhotos';
import { BAG_ITEMS_QUERY } from '@/src/shared/hospitalBag/useHospitalBag';
import { SAVED_DATES_QUERY } from '@/src/shared/keyDates/useSavedDates';
import { MOVEMENT_SESSIONS_QUERY } from '@/src/shared/movements/useMovementSessions';
import { findCurrentPregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { PREGNANCIES_QUERY } from '@/src/shared/pregnancy/usePregnancy';
import { scopeQuery, usePregnancyPrefetch } from '@/src/shared/pregnancy/usePregnancyQuery';
import { SETTINGS_QUERY } from '@/src/shared/settings/useSettings';
import { createLatestMotherWeightQuery, createWeightsQuery } from '@/src/shared/weights/useWeights';

/** Long enough for Today to be painted first. */
const PREFETCH_DELAY_MS = 300;

const SCREEN_QUERIES = [
  SUMMARIES_QUERY,
  DRAFTS_QUERY,
  SAVED_DATES_QUERY,
  BLOOD_PRESSURES_QUERY,
  createWeightsQuery('mother'),
  CLINIC_CONTACT_QUERY,
  CONTRACTIONS_QUERY,
  WATER_BREAK_QUERY,
  MOVEMENT_SESSIONS_QUERY,
  BAG_ITEMS_QUERY,
];

function prefetchQueries(
  queryClient: QueryClient,
  storage: AppStorage,
  queries: StorageQuery<unknown>[],
): void {
  for (const query of queries) void queryClient.prefetchQuery(buildQueryOptions(storage, query));
}

/** Reads what Today shows while the fonts load, so that it renders once and no card moves. The hooks report any error. */
export async function prefetchToday(
  queryClient: QueryClient,
  storage: AppStorage,
  today: IsoDate,
): Promise<void> {
  prefetchQueries(queryClient, storage, [SETTINGS_QUERY, BABIES_QUERY, FOUND_PHOTOS_QUERY]);
  const pregnancies = await queryClient
    .fetchQuery(buildQueryOptions(storage, PREGNANCIES_QUERY))
    .catch(() => []);
  const pregnancy = findCurrentPregnancy(pregnancies);
  if (!pregnancy) return;
  const queries = [
    APPOINTMENTS_QUERY,
    createLatestSummaryQuery(today),
    createLatestMotherWeightQuery(today),
    createLatestBloodPressureQuery(today),
    createWeightsQuery('baby'),
  ];
  prefetchQueries(
    queryClient,
    storage,
    queries.map((query) => scopeQuery<unknown>(query, pregnancy.id)),
  );
}

/** Loads the records of the other tabs and of the tools soon after launch, so that each opens complete in one render. */
export function useScreenPrefetch(): void {
  const prefetchQuery = usePregnancyPrefetch();

  useEffect(() => {
    const timeout = setTimeout(() => SCREEN_QUERIES.forEach(prefetchQuery), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [prefetchQuery]);
}
