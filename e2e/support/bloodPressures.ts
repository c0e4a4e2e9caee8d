import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import { pressButton } from './preview';
import { insertRows, restartPreview, runSql } from './storedRecords';

/** Adds readings with the given fields to an open scenario. */
export async function storeBloodPressures(page, readings) {
  const [{ id: pregnancyId }] = await runSql(page, 'SELECT id FROM pregnancy');
  const rows = readings.map((fields) => buildBloodPressure({ ...fields, pregnancyId }));
  await insertRows(page, 'blood_pressure', rows);
  await restartPreview(page);
}

/** Opens the list, or the form if there is no reading. */
export async function openBloodPressure(page) {
  await pressButton(page, 'Clinic visit');
  await pressButton(page, /^Blood pressure/);
}

export async function openClinicSummary(page) {
  await pressButton(page, 'Clinic visit');
  await pressButton(page, /^Summary for your clinician/);
}
