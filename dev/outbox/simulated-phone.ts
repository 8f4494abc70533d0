import { randomUUID } from 'node:crypto';
import type { LoginResult } from '@frostcall/contract';
import {
  createApiClient,
  type ApiClient,
  type ApiRequest,
} from '@frostcall/mobile/src/api/api-client';
import { createTokenStore } from '@frostcall/mobile/src/api/token-store';
import type { StoreServices, KeyValueStorage } from '@frostcall/mobile/src/device/store-services';
import { createStore, type AppStore } from '@frostcall/mobile/src/store/create-store';
import { startSession } from '@frostcall/mobile/src/store/session-thunks';
import { AxiosError, type AxiosResponse } from 'axios';

export const NETWORK_CONDITIONS = [
  'healthy',
  'lost_request',
  'lost_response',
  /** The request times out on the phone, and reaches the server on `deliverDelayedRequests`. */
  'delayed_request',
  'captive_portal',
  'proxy_error',
] as const;
export type NetworkCondition = (typeof NETWORK_CONDITIONS)[number];

/** The app's real store, persistence and API client, with no screens and an unreliable network. */
export interface SimulatedPhone {
  store: AppStore;
  networkCondition: NetworkCondition;
  /** Ends the process without a final write, and starts it again from storage. */
  relaunch(): Promise<void>;
  /** Delivers the delayed requests to the server, newest first. */
  deliverDelayedRequests(): Promise<void>;
}

/** Once `isRunning` returns false, writes no longer reach `values`. */
export function createProcessStorage(
  values: Map<string, string>,
  isRunning: () => boolean,
): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void (isRunning() && values.set(key, value))),
    removeItem: key => Promise.resolve(void (isRunning() && values.delete(key))),
  };
}

export async function startSimulatedPhone(
  baseUrl: string,
  login: LoginResult,
): Promise<SimulatedPhone> {
  const storedValues = new Map<string, string>();
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let launchCount = 0;

  async function sendOverNetwork(sendRequest: () => Promise<unknown>): Promise<unknown> {
    switch (phone.networkCondition) {
      case 'healthy':
        return sendRequest();
      case 'captive_portal':
        return '<html>Accept the terms to use this Wi-Fi network</html>';
      case 'proxy_error': {
        const response = { status: 404, data: '<html>Not Found</html>' } as AxiosResponse;
        throw new AxiosError('Not Found', 'ERR_BAD_REQUEST', undefined, undefined, response);
      }
      case 'lost_response':
        await sendRequest();
        break;
      case 'delayed_request':
        delayedRequests.push(sendRequest);
        break;
      case 'lost_request':
        break;
    }
    throw new AxiosError('Timeout exceeded', 'ECONNABORTED');
  }

  async function launchStore(): Promise<AppStore> {
    const launchNumber = ++launchCount;
    const isRunning = (): boolean => launchNumber === launchCount;
    const storage = createProcessStorage(storedValues, isRunning);
    const tokenStore = createTokenStore(storage);
    const httpClient = createApiClient({
      baseUrl,
      tokenStore,
      onUnauthorized() {
        throw new Error('Expected the session to stay valid');
      },
    });
    const apiClient: ApiClient = {
      ...httpClient,
      sendRequest: <Result>(request: ApiRequest) =>
        isRunning()
          ? (sendOverNetwork(() => httpClient.sendRequest(request)) as Promise<Result>)
          : Promise.reject(new Error(`Launch ${launchNumber} has ended`)),
    };
    // The store uses no other device service.
    const device = { storage, generateUuid: (): string => randomUUID() } as StoreServices;
    const { store, ready } = createStore({ apiClient, tokenStore, device });
    await ready;
    return store;
  }

  const phone: SimulatedPhone = {
    store: await launchStore(),
    networkCondition: 'healthy',
    async relaunch() {
      phone.store = await launchStore();
    },
    async deliverDelayedRequests() {
      for (const sendRequest of delayedRequests.splice(0).reverse()) await sendRequest();
    },
  };
  await phone.store.dispatch(startSession(login));
  return phone;
}
