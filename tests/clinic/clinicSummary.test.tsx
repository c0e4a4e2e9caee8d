import { screen, waitFor } from '@testing-library/react-native';
import { buildBloodPressure } from '@/tests/support/buildBloodPressure';
import {
  buildAppointment,
  buildDiaryEntry,
  buildPregnancy,
  buildWeightRecord,
} from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { failOperations, pressButton, pressControl, renderApp } from '@/tests/support/renderApp';
import { openRoute } from '@/tests/support/tools';

const RECORDS = {
  entries: [buildDiaryEntry({ title: 'A private title', body: 'A private thought' })],
  weights: [buildWeightRecord({ value: 64.8 }), buildWeightRecord({ subject: 'baby', value: 702 })],
  bloodPressures: [buildBloodPressure()],
  appointments: [buildAppointment({ note: 'Can I fly in August?' })],
};

async function openSummary(records = RECORDS) {
  const services = await renderApp({ records: buildRecordSet(records) });
  await openRoute('ClinicSummary');
  await screen.findByRole('heading', { name: 'Pregnancy summary' });
  return services;
}

/** Returns the HTML that was printed. */
async function shareSummary(services) {
  services.sharedFiles.clear();
  await pressButton('Share PDF');
  await waitFor(() => expect([...services.sharedFiles.keys()]).toEqual(['tenmoon-summary-2025-06-25.pdf']));
  return services.printJobs.at(-1).html;
}

it('shows and then shares the dates, weights, blood pressure and questions', async () => {
  const expectedTexts = ['24w5d', 'Oct 10, 2025', '64.8 kg', '702 g', '124/78', 'Can I fly in August?'];
  const services = await openSummary();

  const html = await shareSummary(services);

  expect(expectedTexts.filter((text) => screen.queryByText(text) && html.includes(text))).toEqual(
    expectedTexts,
  );
});

it('holds nothing from the diary', async () => {
  expect(await shareSummary(await openSummary())).not.toContain('private');
});

it('leaves out an unchecked section when it is shared again', async () => {
  const services = await openSummary();
  await shareSummary(services);

  await pressControl('checkbox', /^Weight/);

  expect(await shareSummary(services)).not.toContain('64.8');
});

it('names the last week and no due date or baby after a loss', async () => {
  const pregnancy = buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' });

  const html = await shareSummary(await openSummary({ ...RECORDS, pregnancy }));

  expect(html).toContain('24w4d');
  expect(html).not.toMatch(/due date|baby|702/i);
});

it('names a full disk', async () => {
  const services = await openSummary();
  failOperations(services, /\.pdf/);

  await pressButton('Share PDF');

  expect(
    await screen.findByText(/^The summary couldn’t be shared\. Your phone is out of space/),
  ).toBeOnTheScreen();
});
