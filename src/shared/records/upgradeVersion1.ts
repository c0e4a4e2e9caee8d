import { z } from 'zod';
import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';

/** No other code knows the shape of version 1 records. The result still has to pass the record schemas. */

type Row = Record<string, unknown>;

const rowSchema = z.record(z.string(), z.unknown());
const listSchema = z.custom<Row[]>(Array.isArray).default([]);

const version1Schema = z.object({
  pregnancy: rowSchema,
  entries: listSchema,
  photos: listSchema,
  drafts: listSchema,
  weights: listSchema,
  appointments: listSchema,
  settings: rowSchema.default({}),
});

/** Version 1 stored the birth weight as a weight with this note. */
const BIRTH_WEIGHT_NOTE = 'Birth weight';

function findBirthWeight(pregnancy: Row, weights: Row[]): Row | undefined {
  if (pregnancy.outcome !== 'birth') return undefined;
  const getSortKey = ({ createdAt, id }: Row): string => JSON.stringify([createdAt, id]);
  return weights
    .filter(({ subject, note }) => subject === 'baby' && note === BIRTH_WEIGHT_NOTE)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .at(-1);
}

export function upgradeVersion1(data: unknown): Record<string, unknown> {
  const { pregnancy, entries, photos, drafts, weights, appointments, settings } = version1Schema.parse(data);
  const { prePregnancyWeightKg, ...otherSettings } = settings;
  const pregnancyId = String(pregnancy.id);
  const assignRows = (rows: Row[]): Row[] => rows.map((row) => ({ ...row, pregnancyId }));
  const birthWeight = findBirthWeight(pregnancy, weights);
  const baby = birthWeight && {
    id: getSingletonId(pregnancyId, 'baby1'),
    babyNumber: 1,
    birthWeightGrams: birthWeight.value,
    createdAt: birthWeight.createdAt ?? pregnancy.createdAt,
    updatedAt: birthWeight.updatedAt ?? pregnancy.createdAt,
  };

  return {
    pregnancies: [{ ...pregnancy, prePregnancyWeightKg }],
    babies: assignRows(baby ? [baby] : []),
    entries: assignRows(entries),
    photos,
    drafts: assignRows(drafts),
    weights: assignRows(weights.filter((weight) => weight !== birthWeight)).map((weight) => ({
      ...weight,
      babyNumber: weight.subject === 'baby' ? 1 : null,
    })),
    appointments: assignRows(appointments),
    settings: otherSettings,
  };
}
