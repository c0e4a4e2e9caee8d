/** Runs the phone's transport on Node's real `fetch`, which the Jest presets replace, against a loopback server. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { createHttpCrashTransport } from '@/src/device/httpCrashTransport';

const BODY = '{"errorClass":"TypeError"}';

let server;

async function startEndpoint(handleRequest, timeoutMs = 30_000) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpCrashTransport(`http://127.0.0.1:${server.address().port}/reports`, timeoutMs);
}

test.afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts the report as JSON', async () => {
  const requests = [];
  const transport = await startEndpoint(async (request, response) => {
    requests.push([request.method, request.url, request.headers['content-type'], await text(request)]);
    response.writeHead(204).end();
  });

  await transport.sendReport(BODY);

  expect(requests).toEqual([['POST', '/reports', 'application/json', BODY]]);
});

test('rejects when the endpoint refuses the report', async () => {
  const transport = await startEndpoint((_request, response) => response.writeHead(503).end());

  await expect(transport.sendReport(BODY)).rejects.toThrow('status 503');
});

test('rejects when the endpoint does not answer before the timeout', async () => {
  const transport = await startEndpoint(() => undefined, 50);

  await expect(transport.sendReport(BODY)).rejects.toThrow('aborted');
});

test('rejects when the endpoint is unreachable', async () => {
  const transport = await startEndpoint(() => undefined);
  await once(server.close(), 'close');

  await expect(transport.sendReport(BODY)).rejects.toThrow('fetch failed');
});
