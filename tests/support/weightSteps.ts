import { screen } from '@testing-library/react-native';
import { buildRecordSet } from './buildRecordSet';
import { openTab, pickValue, pressButton, readStoredRecords, renderApp, typeText } from './renderApp';

/** Starts the app with `records` added to a pregnancy, and opens the Weights tab. */
export async function openWeightsTab(records = {}, today = '2025-06-25') {
  const services = await renderApp({ today, records: buildRecordSet(records) });
  await openTab('Weights');
  return services;
}

/** Presses Save, and waits for the form to close. */
export async function saveAndCloseForm() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Weights' });
}

export async function addMotherWeight(text, date) {
  await pressButton('Add');
  await typeText('Your weight', text);
  if (date) await pickValue(/^Date/, date);
  await saveAndCloseForm();
}

export function findGraph() {
  return screen.findByRole('img', { name: /Graph of/ });
}

export async function readStoredWeights(services) {
  return (await readStoredRecords(services)).weights;
}
