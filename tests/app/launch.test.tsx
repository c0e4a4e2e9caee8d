import { screen, waitFor } from '@testing-library/react-native';
import { DATABASE_NAME } from '@/src/shared/database/databaseFiles';
import { getPhotoUri } from '@/src/shared/diary/photoFiles';
import { EMPTY_RECORD_SET } from '@/src/shared/records/recordTypes';
import {
  createSeededServices,
  failOperations,
  launchApp,
  pressButton,
  renderApp,
} from '@/tests/support/renderApp';

it('opens Today when a pregnancy is stored', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('shows no tabs before Setup', async () => {
  await renderApp({ records: EMPTY_RECORD_SET });

  expect(screen.queryByRole('tab')).toBeNull();
});

describe.each([
  ['opening the database', /^openDatabase/],
  ['reading the pregnancy', /FROM pregnancy/],
])('when %s fails', (_step, pattern) => {
  it('shows an error, and Today after a successful retry', async () => {
    const services = await createSeededServices();
    failOperations(services, pattern);
    await launchApp(services);
    expect(screen.getByRole('heading', { name: 'Your records didn’t open' })).toBeOnTheScreen();

    services.disk.beforeOperation = () => undefined;
    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

it('asks for an update when the database is from a newer version', async () => {
  const services = await createSeededServices();
  await (await services.sqlite.openDatabase(DATABASE_NAME)).executeScript('PRAGMA user_version = 99');

  await launchApp(services);

  expect(screen.getByRole('heading', { name: 'Please update Tenmoon' })).toBeOnTheScreen();
});

it('deletes a photo file that nothing references', async () => {
  const services = await createSeededServices();
  const uri = getPhotoUri(services.fileSystem, 'orphan.jpg');
  services.fileSystem.writeFile(uri, new Uint8Array(1));

  await launchApp(services);

  await waitFor(() => expect(services.fileSystem.hasPath(uri)).toBe(false));
});
