import {
  buildRequest,
  routes,
  sessionTokensSchema,
  type HttpRequestConfig,
} from '@frostcall/contract';
import axios from 'axios';
import { toRequestError } from './request-error';
import type { TokenStore } from './token-store';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest extends HttpRequestConfig {
  /** Overrides the default timeout, in milliseconds. */
  timeout?: number;
}

export interface ApiClient {
  /** Sends a request with the session token, and refreshes the token once when it has expired. */
  sendRequest<Result>(request: ApiRequest): Promise<Result>;
  /** Concurrent callers share one refresh. Only a 401 ends the session. */
  refreshSession(): Promise<void>;
}

interface ApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  onUnauthorized: () => void;
}

export function createApiClient({
  baseUrl,
  tokenStore,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  let pendingRefresh: Promise<void> | null = null;

  async function exchangeRefreshToken(): Promise<void> {
    const tokens = tokenStore.getTokens();
    if (!tokens) return;
    try {
      const { data } = await http.request<unknown>(
        buildRequest(routes.refreshSession, { body: { refreshToken: tokens.refreshToken } }),
      );
      // The user may have signed out while the request was in flight.
      if (tokenStore.getTokens() === tokens)
        await tokenStore.saveTokens(sessionTokensSchema.parse(data));
    } catch (error) {
      if (toRequestError(error).code === 'unauthorized' && tokenStore.getTokens() === tokens)
        onUnauthorized();
      throw error;
    }
  }

  function refreshSession(): Promise<void> {
    pendingRefresh ??= exchangeRefreshToken().finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  async function sendOnce<Result>(request: ApiRequest): Promise<Result> {
    const sessionToken = tokenStore.getTokens()?.sessionToken;
    const headers = {
      ...request.headers,
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    };
    return (await http.request<Result>({ ...request, headers })).data;
  }

  async function sendRequest<Result>(request: ApiRequest): Promise<Result> {
    const sentTokens = tokenStore.getTokens();
    try {
      return await sendOnce(request);
    } catch (error) {
      if (!sentTokens || toRequestError(error).code !== 'unauthorized') throw error;
      if (tokenStore.getTokens() === sentTokens) await refreshSession();
      return sendOnce(request);
    }
  }

  return { sendRequest, refreshSession };
}
