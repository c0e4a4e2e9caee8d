import type { UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import type { Pregnancy } from '@/src/shared/domain/records';
import { useServices } from '@/src/shared/services/AppServices';
import { upsertPregnancy } from '@/src/shared/storage/pregnancyRepository';
import { runTransaction } from '@/src/shared/storage/sql';
import { upsertWeight } from '@/src/shared/storage/weightRepository';
import { PREGNANCY_KEY, usePregnancy } from './usePregnancy';
import { useStorageMutation } from './useStorage';
import { WEIGHTS_KEY } from './useWeights';

interface OutcomeInput extends Pick<Pregnancy, 'outcome' | 'endDate'> {
  birthWeightGrams?: number | null;
}

/** Records a birth or an ending, or undoes it when both fields are null. No other record is changed. */
export function useSaveOutcome(): UseMutationResult<void, Error, OutcomeInput> {
  const { clock } = useServices();
  const pregnancy = usePregnancy();
  return useStorageMutation(
    [PREGNANCY_KEY, WEIGHTS_KEY],
    (database, { outcome, endDate, birthWeightGrams }) =>
      runTransaction(database, async () => {
        const now = clock.getNow().toISOString();
        await upsertPregnancy(database, { ...pregnancy, outcome, endDate, updatedAt: now });
        if (!birthWeightGrams || endDate === null) return;
        await upsertWeight(database, {
          id: createUuid(),
          subject: 'baby',
          date: endDate,
          value: birthWeightGrams,
          note: 'Birth weight',
          createdAt: now,
          updatedAt: now,
        });
      }),
  );
}
