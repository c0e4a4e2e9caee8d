import { t } from '@lingui/core/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { runTransaction } from '@/src/shared/database/sql';
import { useStorageMutation } from '@/src/shared/database/useStorage';
import { saveVersionedRow } from '@/src/shared/database/versionedRows';
import { PREGNANCY_TABLE, type Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { PREGNANCY_KEY, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { WEIGHTS_KEY } from '@/src/shared/weights/useWeights';
import { WEIGHT_TYPE } from '@/src/shared/weights/weightRecord';

interface OutcomeInput extends Pick<Pregnancy, 'outcome' | 'endDate'> {
  birthWeightGrams?: number | null;
}

/** Records a birth or a loss, or undoes it when both fields are null. No other record is changed. */
export function useSaveOutcome(): UseMutationResult<void, Error, OutcomeInput> {
  const { clock } = useServices();
  const pregnancy = usePregnancy();
  return useStorageMutation(
    [PREGNANCY_KEY, WEIGHTS_KEY],
    (database, { outcome, endDate, birthWeightGrams }) =>
      runTransaction(database, async () => {
        const now = clock.getNow();
        await saveVersionedRow(database, PREGNANCY_TABLE, { ...pregnancy, outcome, endDate }, now);
        if (!birthWeightGrams || endDate === null) return;
        await saveVersionedRow(
          database,
          WEIGHT_TYPE,
          {
            id: createUuid(),
            subject: 'baby',
            date: endDate,
            value: birthWeightGrams,
            note: t`Birth weight`,
          },
          now,
        );
      }),
  );
}
