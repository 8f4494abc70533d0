import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { fetchText } from './fetch-text';

const app = Fastify({ forceCloseConnections: true });
app.get('/compressed', (_request, reply) =>
  reply.header('Content-Encoding', 'gzip').send(gzipSync('a'.repeat(100_000))),
);
app.get('/stalled-body', (_request, reply) => void reply.hijack().raw.write('{"features":'));
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());

test('maxBytes applies to the decompressed body', async () => {
  await expect(fetchText(`${url}/compressed`, { maxBytes: 99_999 })).rejects.toThrow('maxBytes');
});

test('a body of exactly maxBytes is accepted', async () => {
  expect((await fetchText(`${url}/compressed`, { maxBytes: 100_000 })).text).toHaveLength(100_000);
});

test('the timeout covers a body that stalls', async () => {
  await expect(fetchText(`${url}/stalled-body`, { timeoutMs: 200 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
