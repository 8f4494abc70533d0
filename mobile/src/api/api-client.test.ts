import { ApiError, buildRequest, routes, type SessionTokens } from '@frostcall/contract';
import { startApiStub, type ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { createFakeDevice } from '@frostcall/dev/fakes/device/fake-device';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { createApiClient } from './api-client';
import { createTokenStore } from './token-store';

const buildTokens = (name: string) => ({
  sessionToken: `${name}-session`,
  refreshToken: `${name}-refresh`,
});
const EXPIRED_TOKENS = buildTokens('expired');
const FRESH_TOKENS = buildTokens('fresh');
const OTHER_USER_TOKENS = buildTokens('other');

let stub: ApiStub;
beforeEach(async () => {
  stub = await startApiStub();
  stub.handlers.refreshSession = () => FRESH_TOKENS;
  stub.handlers.getAccount = () => {
    if (stub.requests.at(-1)?.authorization === 'Bearer expired-session') {
      throw new ApiError('unauthorized', 'Expired');
    }
    return stub.records.account;
  };
});
afterEach(() => stub.close());

/** A client whose session token has expired. */
async function createClient() {
  const { secureStorage } = createFakeDevice();
  const tokenStore = createTokenStore(secureStorage);
  await tokenStore.saveTokens(EXPIRED_TOKENS);
  const onUnauthorized = jest.fn();
  const client = createApiClient({ baseUrl: stub.url, tokenStore, onUnauthorized });
  const getAccount = () => client.sendRequest(buildRequest(routes.getAccount, {}));
  return { client, tokenStore, secureStorage, onUnauthorized, getAccount };
}

/** Makes the route wait. The result resolves once a request waits, with that request's callbacks. */
function interceptRequest(name: 'getAccount' | 'refreshSession') {
  return new Promise<{ resolve(tokens: SessionTokens): void; reject(error: Error): void }>(
    onRequest => {
      const handler = stub.handlers[name];
      Object.assign(stub.handlers, {
        [name]: () => {
          Object.assign(stub.handlers, { [name]: handler });
          return new Promise((resolve, reject) => onRequest({ resolve, reject }));
        },
      });
    },
  );
}

const getSentAuthorizations = () =>
  stub.getRequests('getAccount').map(request => request.authorization);

test('an expired token is refreshed, stored and used for one retry', async () => {
  const { getAccount, secureStorage } = await createClient();

  expect(await getAccount()).toEqual(stub.records.account);

  expect(getSentAuthorizations()).toEqual(['Bearer expired-session', 'Bearer fresh-session']);
  expect([...secureStorage.values.values()]).toEqual([JSON.stringify(FRESH_TOKENS)]);
});

test('concurrent requests share one refresh', async () => {
  const { getAccount } = await createClient();

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(stub.getRequests('refreshSession')).toHaveLength(1);
});

test('a 401 on refresh ends the session', async () => {
  const { getAccount, onUnauthorized } = await createClient();
  stub.failRoute('refreshSession', 'unauthorized');

  await expect(getAccount()).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each(['internal_error', 'service_unavailable', 'rate_limited'] as const)(
  'a refresh that fails with %s keeps the session and is repeated with the same token',
  async code => {
    const { getAccount, onUnauthorized } = await createClient();
    stub.failRoute('refreshSession', code);
    await expect(getAccount()).rejects.toThrow();
    stub.restoreRoute('refreshSession');

    await getAccount();

    expect(onUnauthorized).not.toHaveBeenCalled();
    expect(stub.getRequests('refreshSession').map(request => request.body)).toEqual(
      Array(2).fill({ refreshToken: EXPIRED_TOKENS.refreshToken }),
    );
  },
);

test('a connection lost during refresh keeps the session', async () => {
  const { client, tokenStore, onUnauthorized } = await createClient();
  stub.stallRoute('refreshSession');
  const refreshResult = expect(client.refreshSession()).rejects.toThrow();
  await waitUntil(() => stub.getRequests('refreshSession').length > 0);

  await stub.close();

  await refreshResult;
  expect(onUnauthorized).not.toHaveBeenCalled();
  expect(tokenStore.getTokens()).toEqual(EXPIRED_TOKENS);
});

test('a request in flight across a change of user is not retried as the new user', async () => {
  const { getAccount, tokenStore } = await createClient();
  const interception = interceptRequest('getAccount');
  const result = getAccount();
  const request = await interception;

  await tokenStore.clearTokens();
  await tokenStore.saveTokens(OTHER_USER_TOKENS);
  request.reject(new ApiError('unauthorized', 'Revoked'));

  await expect(result).rejects.toThrow('has ended');
  expect(stub.requests.map(({ authorization }) => authorization)).toEqual([
    'Bearer expired-session',
  ]);
});

test("a refresh in flight across a change of user neither replaces nor uses the new user's tokens", async () => {
  const { getAccount, tokenStore } = await createClient();
  const interception = interceptRequest('refreshSession');
  const result = getAccount();
  const refresh = await interception;

  await tokenStore.saveTokens(OTHER_USER_TOKENS);
  refresh.resolve(FRESH_TOKENS);

  await expect(result).rejects.toThrow('has ended');
  expect(tokenStore.getTokens()).toEqual(OTHER_USER_TOKENS);
  expect(getSentAuthorizations()).toEqual(['Bearer expired-session']);
});

test("the previous user's refused refresh does not sign out the new user", async () => {
  const { client, tokenStore, onUnauthorized } = await createClient();
  const interception = interceptRequest('refreshSession');
  const result = client.refreshSession();
  const refresh = await interception;

  await tokenStore.saveTokens(OTHER_USER_TOKENS);
  refresh.reject(new ApiError('unauthorized', 'Revoked'));

  await expect(result).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a sign-out during the keychain write of a refresh leaves no tokens', async () => {
  const { tokenStore, secureStorage } = await createClient();

  await Promise.all([tokenStore.rotateTokens(FRESH_TOKENS), tokenStore.clearTokens()]);

  expect(tokenStore.getTokens()).toBeNull();
  expect(secureStorage.values.size).toBe(0);
});
