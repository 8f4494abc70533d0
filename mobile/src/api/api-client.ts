import {
  buildRequest,
  routes,
  sessionTokensSchema,
  type HttpRequestConfig,
  type SessionTokens,
} from '@frostcall/contract';
import axios from 'axios';
import { toRequestError, type RequestError } from './request-error';
import type { TokenStore } from './token-store';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest extends HttpRequestConfig {
  /** Overrides the default timeout, in milliseconds. */
  timeout?: number;
}

export interface ApiClient {
  /** Sends a request with the session token, and refreshes the token once when it has expired. */
  sendRequest<Result>(request: ApiRequest): Promise<Result>;
  /** Sends a request to a public route, without reading the keychain. */
  sendPublicRequest<Result>(request: ApiRequest): Promise<Result>;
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
  const pendingRefreshes = new Map<SessionTokens, Promise<void>>();

  async function sendPublicRequest<Result>(request: ApiRequest): Promise<Result> {
    const { data, status, headers } = await http.request<Result>(request);
    // The API never answers with a page, but a captive portal does.
    if (String(headers['content-type']).startsWith('text/html')) {
      const details: RequestError = {
        code: 'network_error',
        status,
        message: `${request.url} answered with HTML`,
      };
      throw Object.assign(new Error(), details);
    }
    return data;
  }

  /** Repeats a keychain read that failed at launch. */
  async function retryTokenLoad(): Promise<void> {
    const generation = tokenStore.getGeneration();
    await tokenStore.loadTokens();
    if (!tokenStore.getTokens() && tokenStore.getGeneration() === generation) onUnauthorized();
  }

  async function exchangeRefreshToken(tokens: SessionTokens): Promise<void> {
    const { refreshToken } = tokens;
    try {
      const data = await sendPublicRequest(
        buildRequest(routes.refreshSession, { body: { refreshToken } }),
      );
      // The user may have signed out while the request was in flight.
      if (tokenStore.getTokens() === tokens) {
        await tokenStore.rotateTokens(sessionTokensSchema.parse(data));
      }
    } catch (error) {
      if (toRequestError(error).code === 'unauthorized' && tokenStore.getTokens() === tokens) {
        onUnauthorized();
      }
      throw error;
    }
  }

  async function refreshSession(): Promise<void> {
    if (tokenStore.isLoadPending()) return retryTokenLoad();
    const tokens = tokenStore.getTokens();
    if (!tokens) return;
    const refresh =
      pendingRefreshes.get(tokens) ??
      exchangeRefreshToken(tokens).finally(() => pendingRefreshes.delete(tokens));
    pendingRefreshes.set(tokens, refresh);
    return refresh;
  }

  async function sendRequest<Result>(request: ApiRequest): Promise<Result> {
    const generation = tokenStore.getGeneration();

    /** Never sends with the tokens of a session other than the one that made the request. */
    function sendWithToken(): Promise<Result> {
      const tokens = tokenStore.getTokens();
      if (!tokens || tokenStore.getGeneration() !== generation) {
        throw new Error(`The session of ${request.method} ${request.url} has ended`);
      }
      const headers = { ...request.headers, Authorization: `Bearer ${tokens.sessionToken}` };
      return sendPublicRequest({ ...request, headers });
    }

    if (tokenStore.isLoadPending()) await retryTokenLoad();
    const sentTokens = tokenStore.getTokens();
    try {
      return await sendWithToken();
    } catch (error) {
      if (toRequestError(error).code !== 'unauthorized') throw error;
      if (tokenStore.getTokens() === sentTokens) await refreshSession();
      return sendWithToken();
    }
  }

  return { sendRequest, sendPublicRequest, refreshSession };
}
