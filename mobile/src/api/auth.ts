import { buildRequest, routes, type Credentials, type LoginResult } from '@frostcall/contract';
import type { ApiClient } from './api-client';

// These calls bypass RTK Query, which would keep passwords and tokens in the store.

export function requestLogIn(apiClient: ApiClient, body: Credentials): Promise<LoginResult> {
  return apiClient.sendRequest(buildRequest(routes.logIn, { body }));
}

export function requestLogOut(apiClient: ApiClient): Promise<void> {
  return apiClient.sendRequest({ ...buildRequest(routes.logOut, {}), timeout: 3000 });
}
