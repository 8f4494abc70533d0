import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { BlockedAddressError, createWebhookClient } from './webhook-client';

const trustingClient = createWebhookClient({ isAllowedAddress: () => true });

async function startStub(listener: RequestListener) {
  const server = createServer(listener);
  const stub = { port: 0, url: '', connectionCount: 0, requestCount: 0 };
  server.on('connection', () => (stub.connectionCount += 1));
  server.on('request', () => (stub.requestCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  stub.port = (server.address() as AddressInfo).port;
  stub.url = `http://127.0.0.1:${stub.port}/hook`;
  return stub;
}

test('post returns the status, the body and Retry-After', async () => {
  const stub = await startStub((request, response) =>
    request.pipe(response.writeHead(429, { 'retry-after': '30' })),
  );

  expect(await trustingClient.post(stub.url, { text: 'Snow' })).toEqual({
    status: 429,
    body: '{"text":"Snow"}',
    retryAfter: '30',
  });
});

test('an allowed host name is resolved and reached', async () => {
  const stub = await startStub((_request, response) => response.end('ok'));

  const response = await trustingClient.post(`http://localhost:${stub.port}/hook`, {});

  expect(response.status).toBe(200);
});

test.each(['127.0.0.1', 'localhost'])('the default client does not connect to %s', async host => {
  const stub = await startStub((_request, response) => response.end('ok'));

  const post = createWebhookClient().post(`http://${host}:${stub.port}/hook`, {});

  await expect(post).rejects.toBeInstanceOf(BlockedAddressError);
  expect(stub.connectionCount).toBe(0);
});

test('a redirect is returned and not followed', async () => {
  const stub = await startStub((_request, response) =>
    response.writeHead(307, { location: '/other' }).end(),
  );

  expect((await trustingClient.post(stub.url, {})).status).toBe(307);
  expect(stub.requestCount).toBe(1);
});

test('a server that never answers causes a timeout', async () => {
  const stub = await startStub(() => undefined);
  const client = createWebhookClient({ isAllowedAddress: () => true, timeoutMs: 50 });

  await expect(client.post(stub.url, {})).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('an oversized body is dropped and the status is kept', async () => {
  const stub = await startStub((_request, response) => response.end('x'.repeat(1024 * 1024)));

  expect(await trustingClient.post(stub.url, {})).toMatchObject({ status: 200, body: '' });
});
