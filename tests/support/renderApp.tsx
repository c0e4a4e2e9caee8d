import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createDiskFullError } from '@/dev/fakes/FakeDisk';
import { App } from '@/src/app/App';
import { createAppRuntime } from '@/src/app/createAppRuntime';
import { DATABASE_NAME, runWithDatabase } from '@/src/shared/database/databaseFiles';
import { getLocalInstant } from '@/src/shared/dates/timeZone';
import { openPregnancy } from '@/src/shared/pregnancy/useOpenedPregnancyId';
import { selectRecordSet } from '@/src/shared/records/recordSetRepository';
import { useDialogStore } from '@/src/shared/stores/dialogStore';
import { dismissToast } from '@/src/shared/stores/toastStore';
import { endUndoRun } from '@/src/shared/stores/undoRun';
import { selectWeightSubject } from '@/src/shared/weights/weightSubjectStore';
import { buildRecordSet } from './buildRecordSet';
import { importEmptyDatabase, seedStorage } from './testStorage';

/** Returns fakes that hold `records`, with the clock at noon of `today`. */
export async function createSeededServices({ today = '2025-06-25', records = buildRecordSet() } = {}) {
  const services = await createFakeServices();
  services.clock.setNow(getLocalInstant(today, '12:00', services.clock.getTimeZone()));
  await importEmptyDatabase(services.sqlite);
  await seedStorage(services, records);
  return services;
}

/** Starts the app as a new process would, and waits for its first screen. */
export async function launchApp(services) {
  // The app runs on real timers, so navigators and lists update between steps, outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  services.sqlite.simulateProcessKill();
  dismissToast();
  endUndoRun();
  openPregnancy(null);
  selectWeightSubject('mother');
  useDialogStore.setState({ dialog: null });
  const runtime = createAppRuntime(services);
  await mountApp(runtime);
  return runtime;
}

export async function mountApp(runtime) {
  // `resumeApp` must not reach the listeners of an unmounted app.
  AppState.addEventListener.mockClear();
  // Without `createNodeMock`, the ref of a host element is null.
  render(<App runtime={runtime} />, { createNodeMock: () => ({ ...nativeMethods, _nativeTag: 1 }) });
  await screen.findAllByRole('heading');
}

export async function renderApp(options) {
  const services = await createSeededServices(options);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Makes every later file or database operation whose description matches `pattern` fail. */
export function failOperations(services, pattern) {
  services.disk.beforeOperation = ({ description }) => {
    if (pattern.test(description)) throw createDiskFullError();
  };
}

export function readStoredRecords({ sqlite }) {
  return runWithDatabase(sqlite, DATABASE_NAME, selectRecordSet);
}

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `name`, which opens a date or time picker, and confirms `value` in it. */
export async function pickValue(name, value) {
  await pressButton(name);
  fireEvent(await screen.findByLabelText('Picker value'), 'change', { target: { value } });
  await pressButton('Done');
}

/** Leaves the focused screen as the system's back gesture does, past any dialog. */
export function swipeBack() {
  act(() =>
    screen.UNSAFE_root.findAll(({ props }) => props.navigation?.goBack)
      .at(-1)
      .props.navigation.goBack(),
  );
}

export function resumeApp() {
  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}
