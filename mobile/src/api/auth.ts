import {
  buildRequest,
  DELETE_CONFIRMATION,
  routes,
  type Credentials,
  type Invite,
  type InviteAcceptance,
  type LoginResult,
  type PasswordReset,
} from '@frostcall/contract';
import type { ApiClient } from './api-client';

// These calls bypass RTK Query, which would keep passwords and tokens in the store.

export function requestLogIn(apiClient: ApiClient, body: Credentials): Promise<LoginResult> {
  return apiClient.sendPublicRequest(buildRequest(routes.logIn, { body }));
}

export function requestLogOut(apiClient: ApiClient, refreshToken: string): Promise<void> {
  return apiClient.sendPublicRequest(buildRequest(routes.logOut, { body: { refreshToken } }));
}

export function requestPasswordCheck(apiClient: ApiClient, password: string): Promise<void> {
  return apiClient.sendRequest(buildRequest(routes.verifyPassword, { body: { password } }));
}

export function requestInvite(apiClient: ApiClient, token: string): Promise<Invite> {
  return apiClient.sendPublicRequest(buildRequest(routes.getInvite, { params: { token } }));
}

export function requestInviteAcceptance(
  apiClient: ApiClient,
  body: InviteAcceptance,
): Promise<LoginResult> {
  return apiClient.sendPublicRequest(buildRequest(routes.acceptInvite, { body }));
}

export function requestResetEmail(apiClient: ApiClient, email: string): Promise<void> {
  return apiClient.sendPublicRequest(
    buildRequest(routes.requestPasswordReset, { body: { email } }),
  );
}

export function requestPasswordReset(
  apiClient: ApiClient,
  body: PasswordReset,
): Promise<LoginResult> {
  return apiClient.sendPublicRequest(buildRequest(routes.resetPassword, { body }));
}

export function requestAccountDeletion(apiClient: ApiClient): Promise<void> {
  return apiClient.sendRequest(
    buildRequest(routes.deleteAccount, { body: { confirmation: DELETE_CONFIRMATION } }),
  );
}
