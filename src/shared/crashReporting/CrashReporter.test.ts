import { createFakeCrashServices } from '@/dev/fakes/fakeCrashServices';
import { createFakeDisk } from '@/dev/fakes/FakeDisk';
import { createFakeFileSystem } from '@/dev/fakes/fakeFileSystem';
import { createCrashReporter } from './CrashReporter';

async function createReporter() {
  const disk = createFakeDisk();
  const services = {
    ...createFakeCrashServices(),
    disk,
    fileSystem: createFakeFileSystem(disk),
    clock: { getNow: () => new Date() },
  };
  return { services, endpoint: services.crashEndpoint, reporter: createCrashReporter(services) };
}

function getReceivedClasses(endpoint) {
  return endpoint.receivedBodies.map((body) => JSON.parse(body).errorClass);
}

it('sends each queued report once, oldest first', async () => {
  const { endpoint, reporter } = await createReporter();
  reporter.reportError(new TypeError());
  reporter.reportError(new RangeError());

  await Promise.all([reporter.sendQueuedReports(), reporter.sendQueuedReports()]);
  await reporter.sendQueuedReports();

  expect(getReceivedClasses(endpoint)).toEqual(['TypeError', 'RangeError']);
});

it('keeps a report for the next launch when the endpoint is unreachable', async () => {
  const { services, endpoint, reporter } = await createReporter();
  endpoint.isReachable = false;
  reporter.reportError(new TypeError());
  await reporter.sendQueuedReports();

  endpoint.isReachable = true;
  await createCrashReporter(services).sendQueuedReports();

  expect(getReceivedClasses(endpoint)).toEqual(['TypeError']);
});

it('keeps the newest 50 reports', async () => {
  const { endpoint, reporter } = await createReporter();
  reporter.reportError(new TypeError());
  for (let index = 0; index < 50; index += 1) reporter.reportError(new RangeError());

  await reporter.sendQueuedReports();

  expect(getReceivedClasses(endpoint)).toEqual(Array(50).fill('RangeError'));
});

it('does not throw on a full disk', async () => {
  const { services, reporter } = await createReporter();
  services.disk.availableByteCount = 0;

  expect(() => reporter.reportError(new TypeError())).not.toThrow();
});

it('reports one error once', async () => {
  const { endpoint, reporter } = await createReporter();
  const error = new TypeError();

  reporter.reportError(error);
  reporter.reportUnexpectedError(error);
  await reporter.sendQueuedReports();

  expect(endpoint.receivedBodies).toHaveLength(1);
});
