import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAppointment,
  buildBaby,
  buildDiaryEntry,
  buildDiaryPhoto,
  buildPregnancy,
  buildWeightRecord,
} from './builders';
import { buildRecordSet } from './buildRecordSet';
import { listAccessibleNames } from './diary';
import { openTab } from './renderApp';

export function getRootNavigation() {
  return screen.UNSAFE_root.findAll(({ props }) => props.navigation?.getState().type === 'stack')[0].props
    .navigation;
}

async function waitUntilLoaded({ queryClient }) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

/**
 * Opens every tab and every route that the navigator has, and calls `inspectScreen` with each name. Every route gets
 * the same `parameters`, so a new route that needs a new one fails until it is added here.
 */
export async function visitEveryRoute(runtime, records, inspectScreen = () => undefined) {
  const [photo] = records.photos;
  const weight = records.weights.find(({ subject }) => subject === 'baby');
  const parameters = {
    date: records.entries[0].date,
    entryId: photo.entryId,
    photoId: photo.id,
    filter: { kind: photo.kind },
    subject: 'baby',
    weightId: weight.id,
    appointmentId: records.appointments[0].id,
  };
  for (const name of listAccessibleNames('tab', /./)) {
    await openTab(name);
    await waitUntilLoaded(runtime);
    inspectScreen(name);
  }
  for (const name of getRootNavigation()
    .getState()
    .routeNames.filter((routeName) => routeName !== 'Tabs')) {
    await act(async () => getRootNavigation().reset({ routes: [{ name, params: parameters }] }));
    await waitUntilLoaded(runtime);
    inspectScreen(name);
  }
}

/** Records that give every route something to show. */
export function buildRouteRecords(pregnancyFields) {
  const entry = buildDiaryEntry({ date: '2025-06-23' });
  return buildRecordSet({
    pregnancy: buildPregnancy(pregnancyFields),
    babies: [buildBaby({ name: 'Hana' })],
    entries: [entry],
    photos: ['belly', 'belly', 'ultrasound'].map((kind, order) =>
      buildDiaryPhoto({ entryId: entry.id, kind, order }),
    ),
    weights: [buildWeightRecord(), buildWeightRecord({ subject: 'baby', value: 702 })],
    appointments: [buildAppointment({ title: 'Maternity ward tour' })],
  });
}
