import { createApiClient } from '@frostcall/mobile/src/api/api-client';
import { createSocketClient } from '@frostcall/mobile/src/api/socket-client';
import { createTokenStore } from '@frostcall/mobile/src/api/token-store';
import { SESSION_TOKEN_LIFETIME_MINUTES } from '@frostcall/server/modules/auth/sessions';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { createProcessStorage } from './simulated-phone';

const WAIT_OPTIONS = { timeout: 15_000 };

const server = await startTestServer();
afterAll(() => server.close());

async function startSocketClient(tokens: { sessionToken: string; refreshToken: string }) {
  const tokenStore = createTokenStore(createProcessStorage(new Map(), () => true));
  await tokenStore.saveTokens(tokens);
  const onUnauthorized = vi.fn();
  const apiClient = createApiClient({ baseUrl: server.url, tokenStore, onUnauthorized });
  const socketClient = createSocketClient(server.url, tokenStore, apiClient);
  socketClient.start();
  onTestFinished(() => socketClient.stop());
  return { socket: socketClient.socket, tokenStore, onUnauthorized };
}

test('a reconnect with an expired session token refreshes the token', async () => {
  const { employee } = await server.createOrganization();
  const { socket, tokenStore, onUnauthorized } = await startSocketClient(employee);
  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(true);
  await server.advanceClock((SESSION_TOKEN_LIFETIME_MINUTES + 1) * 60_000);

  socket.io.engine.close();

  await expect
    .poll(() => tokenStore.getTokens()?.sessionToken, WAIT_OPTIONS)
    .not.toBe(employee.sessionToken);
  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(true);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a reconnect with a revoked session ends the session', async () => {
  const { employee } = await server.createOrganization();
  const { socket, onUnauthorized } = await startSocketClient(employee);
  await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(true);

  await employee.deleteAccount({ body: { confirmation: 'DELETE' } });

  await expect.poll(() => onUnauthorized.mock.calls.length, WAIT_OPTIONS).toBeGreaterThan(0);
  expect(socket.connected).toBe(false);
});
