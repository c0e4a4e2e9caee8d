import { screen } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildAppointment } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { renderDiary } from '@/tests/support/diary';
import {
  createSeededServices,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
} from '@/tests/support/renderApp';
import { buildRouteRecords, visitEveryRoute } from '@/tests/support/routes';
import { findGraph } from '@/tests/support/weightSteps';

const records = buildRouteRecords({ outcome: 'ended', endDate: '2025-06-24' });

const SIZE_OR_COUNTDOWN =
  /\b702\b|\d (cm|g)\b|size of|as long as|days? to go|past due|(before|after) (your )?due|due today|congratulations/i;

function listUnaskedContent() {
  const texts = screen.queryAllByText(SIZE_OR_COUNTDOWN).map(({ props }) => props.children);
  return [
    ...texts,
    ...screen.queryAllByDisplayValue(/702/).map(() => 'a baby weight'),
    ...screen.queryAllByTestId('stored-photo').map(() => 'a photo'),
  ];
}

it('shows no photo, size or countdown on any route', async () => {
  const runtime = await launchApp(await createSeededServices({ records }));
  const findings = {};

  await visitEveryRoute(runtime, records, (name) => (findings[name] = listUnaskedContent()));

  expect(Object.keys(findings).length).toBeGreaterThan(25);
  expect(Object.entries(findings).filter(([, content]) => content.length > 0)).toEqual([]);
});

it('names no appointment on Today', async () => {
  await renderApp({ records });

  await screen.findByRole('button', { name: 'Appointments' });
  expect(screen.queryByText(/Maternity/)).toBeNull();
});

it('has no due date in Settings', async () => {
  await renderApp({ records });

  await pressButton('Settings');

  expect(screen.queryByText(/due|baby|Hana/i)).toBeNull();
});

describe('Show', () => {
  let services;

  beforeEach(async () => {
    services = await renderDiary(records);
    await pressButton('Show');
    await screen.findAllByTestId('stored-photo');
  });

  it('shows the baby weights too', async () => {
    await openTab('Weights');
    await pressControl('radio', 'Baby');

    expect(await findGraph()).toHaveAccessibleName(/702 g/);
  });

  it('is remembered after a restart', async () => {
    await restartApp(services);
    await openTab('Diary');

    expect(await screen.findAllByTestId('stored-photo')).toHaveLength(3);
  });

  it('is reversed in Settings', async () => {
    await openTab('Today');
    await openSettingsRow(/^Put photos/);
    await pressButton('Back');
    await openTab('Diary');

    await screen.findByRole('button', { name: 'Show' });
    expect(screen.queryByTestId('stored-photo')).toBeNull();
  });
});

describe('recording it', () => {
  const appointments = [
    buildAppointment({ title: 'Tour' }),
    buildAppointment({ title: 'Follow-up', date: '2025-07-09' }),
  ];

  it('deletes only the future appointments that the user does not keep', async () => {
    const services = await renderApp({ records: buildRecordSet({ appointments }) });
    await openSettingsRow(/^End this pregnancy/);
    await pressButton('Remove them all');
    await pressControl('checkbox', /^Follow-up/);

    await pressButton('Stop counting');

    await findHeading('Take your time');
    expect((await readStoredRecords(services)).appointments).toEqual([appointments[1]]);
  });

  it('closes an open jump from the due date', async () => {
    await renderApp();
    await openTab('Calendar');
    await pressButton('From due');
    await openTab('Today');
    await openSettingsRow(/^End this pregnancy/);
    await pressButton('Stop counting');
    await findHeading('Take your time');

    await openTab('Calendar');

    expect(screen.queryByText(/your due date/)).toBeNull();
  });
});
