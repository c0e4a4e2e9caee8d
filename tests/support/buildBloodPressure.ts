import { buildWeightRecord } from './builders';

export function buildBloodPressure(overrides = {}) {
  const { id, pregnancyId, date, note, createdAt, updatedAt } = buildWeightRecord();
  return {
    id,
    pregnancyId,
    date,
    time: '08:05',
    systolic: 124,
    diastolic: 78,
    note,
    createdAt,
    updatedAt,
    ...overrides,
  };
}
