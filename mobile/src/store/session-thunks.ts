import type { Credentials, LoginResult } from '@frostcall/contract';
import { api } from '../api/api';
import { requestLogIn, requestLogOut } from '../api/auth';
import type { AppThunk } from './create-store';
import {
  selectIsSignedIn,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from './session-slice';

export function startSession({
  sessionToken,
  refreshToken,
  ...account
}: LoginResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, flushState }) => {
    await tokenStore.saveTokens({ sessionToken, refreshToken });
    dispatch(api.util.resetApiState());
    dispatch(sessionStarted(account));
    await flushState();
  };
}

/** Removes the tokens and the cached data. The outbox stays. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, flushState }) => {
    dispatch(sessionEnded(reason));
    await tokenStore.clearTokens();
    dispatch(api.util.resetApiState());
    await flushState();
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The iOS keychain outlives an uninstall, so its tokens count only with a persisted account.
    if (!selectIsSignedIn(getState())) return;
    await tokenStore.loadTokens();
    if (!tokenStore.getTokens()) await dispatch(endSession('revoked'));
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await requestLogIn(apiClient, credentials)));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    // Signing out works offline too: the tokens are deleted, and the session expires on the server.
    await requestLogOut(apiClient).catch(() => undefined);
    await dispatch(endSession('signed_out'));
  };
}
