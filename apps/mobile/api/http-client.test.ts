import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpClient } from './http-client';

let server: Server;

async function createClient(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient({ apiBaseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it("reports the code, status and field errors of the API's error body", async () => {
  const errors = [{ field: 'email', code: 'invalid', message: 'Invalid email' }];
  const body = JSON.stringify({ code: 'validation_failed', message: 'Invalid body', errors });
  const sendRequest = await createClient((_request, response) => response.writeHead(400).end(body));

  await expect(sendRequest({})).rejects.toMatchObject({ code: 'validation_failed', status: 400, fieldErrors: errors });
});

it.each([
  [200, 'network_error'],
  [401, 'network_error'],
  [502, 'service_unavailable'],
])('reports an HTML page with status %i as %s', async (status, code) => {
  const sendRequest = await createClient((_request, response) => response.writeHead(status).end('<p>Buy data</p>'));

  await expect(sendRequest({})).rejects.toMatchObject({ code, status: undefined });
});

it('leaves responseType unset, because XMLHttpRequest turns an HTML page into null for `json`', async () => {
  const sendRequest = await createClient((_request, response) => response.writeHead(204).end());

  const { config } = await sendRequest({});

  expect(config.responseType).toBeUndefined();
});

it('reports a dropped connection as network_error', async () => {
  const sendRequest = await createClient((request) => request.destroy());

  await expect(sendRequest({})).rejects.toMatchObject({ code: 'network_error' });
});

it('reports an unanswered request as timeout', async () => {
  const sendRequest = await createClient(() => undefined);

  await expect(sendRequest({ timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

it('has a default timeout of 15 seconds', async () => {
  const sendRequest = await createClient((_request, response) => response.writeHead(204).end());

  const { config } = await sendRequest({});

  expect(config.timeout).toBe(15_000);
});
