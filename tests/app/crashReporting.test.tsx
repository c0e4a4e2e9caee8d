import { screen, waitFor } from '@testing-library/react-native';
import * as fetalLength from '@/src/shared/pregnancy/fetalLength';
import {
  createSeededServices,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
} from '@/tests/support/renderApp';

afterEach(() => jest.restoreAllMocks());

it('sends an uncaught error at the next launch', async () => {
  const services = await renderApp();
  services.emitUncaughtError(new TypeError());

  await restartApp(services);

  await waitFor(() => expect(services.crashEndpoint.receivedBodies).toHaveLength(1));
});

it('sends the queue when a connection returns', async () => {
  const services = await renderApp();
  services.emitUncaughtError(new TypeError());

  services.emitReconnect();

  await waitFor(() => expect(services.crashEndpoint.receivedBodies).toHaveLength(1));
});

describe('after a render error', () => {
  async function launchWithRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getFetalLength = jest.spyOn(fetalLength, 'getFetalLength').mockImplementation(() => {
      throw new RangeError('due 2025-10-10, 64.8 kg');
    });
    const services = await createSeededServices();
    await launchApp(services);
    getFetalLength.mockRestore();
    return services;
  }

  it('returns to Today from the recovery screen', async () => {
    await launchWithRenderError();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    await pressButton('Continue');

    expect(await screen.findByText('107 days to go')).toBeOnTheScreen();
  });

  it('reports it without record content', async () => {
    const { crashEndpoint, emitReconnect } = await launchWithRenderError();

    emitReconnect();

    await waitFor(() =>
      expect(crashEndpoint.receivedBodies).toEqual([expect.stringContaining('RangeError')]),
    );
    expect(crashEndpoint.receivedBodies[0]).not.toMatch(/2025-10-10|64\.8/);
  });
});
