import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { BABIES_KEY } from '@/src/shared/babies/useBabies';
import { PREGNANCIES_KEY } from '@/src/shared/pregnancy/usePregnancy';
import { upsertRecordSet } from '@/src/shared/records/recordSetRepository';
import { buildFullRecordSet, createBackupContext, stageBytes } from '@/tests/support/archives';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildBaby, buildPregnancy, PREGNANCY_ID } from '@/tests/support/builders';
import { assignPregnancyId, combineRecordSets } from '@/tests/support/buildRecordSet';
import { listPhotoFileNames } from '@/tests/support/diary';
import { createPregnancyRecordsArbitrary } from '@/tests/support/recordArbitraries';
import {
  createSeededServices,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  readStoredRecords,
  renderApp,
} from '@/tests/support/renderApp';
import { buildRouteRecords, visitEveryRoute } from '@/tests/support/routes';
import { addMotherWeight } from '@/tests/support/weightSteps';

function buildEarlierRecords(fields) {
  const pregnancy = buildPregnancy({ dueDate: '2023-02-01', ...fields });
  const records = buildFullRecordSet({ pregnancy, babies: [buildBaby({ name: 'Hana' })] });
  records.entries[0].title = 'An old entry';
  return assignPregnancyId(records, 'earlier');
}

const BIRTH = { outcome: 'birth', endDate: '2023-01-25' };

async function openEarlierList(fields) {
  const services = await renderApp({
    records: combineRecordSets(buildEarlierRecords(fields), buildFullRecordSet()),
  });
  await openSettingsRow('Earlier pregnancies');
  return services;
}

describe('starting a new pregnancy after a loss', () => {
  const records = buildFullRecordSet({
    pregnancy: buildPregnancy({ outcome: 'ended', endDate: '2025-03-20' }),
  });
  let services;

  beforeEach(async () => {
    services = await renderApp({ records });
    await openSettingsRow(/^Start a new pregnancy/);
  });

  it('needs a later due date', async () => {
    await pressButton('Save');

    expect(screen.getByText(/between Oct 11, 2025 and Apr 21, 2026/)).toBeOnTheScreen();
  });

  describe('once it is saved', () => {
    beforeEach(async () => {
      await pickValue(/^Due date/, '2026-02-20');
      await pressButton('Save');
      await screen.findByText('240 days to go');
    });

    it('shows nothing of the loss on Today', async () => {
      expect(await screen.findByText('Write your first entry')).toBeOnTheScreen();
    });

    it('keeps every earlier record', async () => {
      expect(await readStoredRecords(services)).toMatchObject({ ...records, pregnancies: { length: 2 } });
    });
  });
});

it('offers a new pregnancy on Today six months after a birth', async () => {
  await renderApp({ records: buildEarlierRecords(BIRTH) });

  expect(screen.getByRole('button', { name: /^Start a new pregnancy/ })).toBeOnTheScreen();
});

it('lists a loss by its dates only', async () => {
  await openEarlierList({ outcome: 'ended', endDate: '2022-07-01' });

  expect(await screen.findByRole('button', { name: 'Apr 27, 2022 – Jul 1, 2022' })).toBeOnTheScreen();
});

it('never counts down an earlier pregnancy without an outcome', async () => {
  await openEarlierList({});

  await pressButton(/^Hana/);

  await findHeading('An earlier pregnancy');
  expect(screen.queryByText(/to go|past due/)).toBeNull();
});

describe('an open earlier pregnancy', () => {
  let services;

  beforeEach(async () => {
    services = await openEarlierList(BIRTH);
    await pressButton(/^Hana, Born/);
    await screen.findByText('Welcome');
  });

  it('takes a new weight itself', async () => {
    await openTab('Weights');
    await addMotherWeight('70', '2023-01-01');

    expect((await readStoredRecords(services)).weights[0]).toMatchObject({
      value: 70,
      pregnancyId: 'earlier',
    });
  });

  it('makes a book of its own diary', async () => {
    await pressButton('Make the book');
    await pressButton('E-book (EPUB)');
    await findHeading('Your book is ready');

    const archive = await stageBytes(await createBackupContext(), [...services.sharedFiles.values()][0]);
    expect(archive.records.entries.map(({ pregnancyId }) => pregnancyId)).toEqual(['earlier', 'earlier']);
  });

  it('leads back to the current one', async () => {
    await pressButton(/Back to the current one/);

    expect(await screen.findByText('107 days to go')).toBeOnTheScreen();
  });
});

it('deletes one pregnancy alone, with its photos, after a confirmation', async () => {
  const services = await openEarlierList(BIRTH);

  await pressButton('Delete Hana');
  await pressButton('Delete');

  await findHeading('No earlier pregnancies');
  const { pregnancies, entries } = await readStoredRecords(services);
  expect([pregnancies.length, entries.length, listPhotoFileNames(services).length]).toEqual([1, 2, 3]);
});

it('returns no record of another pregnancy from any screen’s query', async () => {
  const routeRecords = buildRouteRecords();
  const runtime = await launchApp(await createSeededServices({ records: routeRecords }));
  const screenQueries = new Map();
  await visitEveryRoute(runtime, routeRecords, () => {
    for (const { queryHash, queryKey, options } of runtime.queryClient.getQueryCache().getAll()) {
      // The launch reads these lists whole, and picks the open pregnancy's rows from them.
      if (![PREGNANCIES_KEY[0], BABIES_KEY[0]].includes(queryKey[0]))
        screenQueries.set(queryHash, options.queryFn);
    }
  });
  screen.unmount();

  const property = fc.asyncProperty(
    createPregnancyRecordsArbitrary(PREGNANCY_ID, '2025-10-10'),
    createPregnancyRecordsArbitrary('foreign', '2025-08-01'),
    async (ownRecords, foreignRecords) => {
      await runtime.storage.runOperation(async (database) => {
        await database.executeScript('DELETE FROM pregnancy');
        await upsertRecordSet(database, combineRecordSets(ownRecords, foreignRecords));
      });
      for (const [queryHash, runQuery] of screenQueries) {
        expect(`${queryHash} ${inspect(await runQuery(), { depth: null })}`).not.toContain('foreign');
      }
    },
  );
  expect(screenQueries.size).toBeGreaterThan(12);
  await fc.assert(property, { seed: 12, numRuns: 30 });
});
