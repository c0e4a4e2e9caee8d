import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  typeText,
} from '@/tests/support/renderApp';
import { openRoute } from '@/tests/support/tools';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openRoute('HospitalBag');
  // The list renders past its first rows once the native view reports its size.
  const list = await screen.findByTestId('bag-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, 1800);
});

it('keeps a tick across a restart', async () => {
  await pressControl('checkbox', 'Birth plan');
  await waitFor(async () => expect((await readStoredRecords(services)).bagItems).toHaveLength(1));

  await restartApp(services);
  await openRoute('HospitalBag');

  expect(await screen.findByText('1 of 26 packed')).toBeOnTheScreen();
});

it('adds an item', async () => {
  await pressButton('Add');
  await typeText('What to pack', 'Glasses');
  await pressButton('Save');

  expect(await screen.findByRole('checkbox', { name: 'Glasses' })).toBeOnTheScreen();
});

it('refuses an empty item', async () => {
  await pressButton('Add');
  await pressButton('Save');

  expect(await screen.findByText('Enter what to pack.')).toBeOnTheScreen();
});

it('renames a suggested item', async () => {
  await pressButton('Edit: A pillow');
  await typeText('What to pack', 'The blue pillow');
  await pressButton('Save');

  await screen.findByRole('checkbox', { name: 'The blue pillow' });
  expect(screen.queryByRole('checkbox', { name: 'A pillow' })).toBeNull();
});

it('removes a suggested item, and brings it back with Undo', async () => {
  await pressButton('Edit: A pillow');
  await pressButton('Remove from the list');
  await screen.findByText('0 of 25 packed');

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'A pillow' })).toBeOnTheScreen();
});
