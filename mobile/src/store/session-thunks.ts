import type {
  Credentials,
  InviteAcceptance,
  LoginResult,
  PasswordReset,
} from '@frostcall/contract';
import { api } from '../api/api';
import {
  requestAccountDeletion,
  requestInviteAcceptance,
  requestLogIn,
  requestLogOut,
  requestPasswordReset,
} from '../api/auth';
import type { AppThunk } from './create-store';
import { userItemsRemoved } from './outbox-slice';
import {
  biometricSettingChanged,
  selectIsSignedIn,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from './session-slice';

/** Signs out the current user, if any, and starts the given session. */
export function startSession({
  sessionToken,
  refreshToken,
  ...account
}: LoginResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore, flushState }) => {
    if (selectIsSignedIn(getState())) await dispatch(signOut());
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
    // Tokens that stay in the keychain are never read without a persisted account.
    await tokenStore.clearTokens().catch(() => undefined);
    dispatch(api.util.resetApiState());
    await flushState();
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // The iOS keychain outlives an uninstall, so its tokens count only with a persisted account.
    if (!selectIsSignedIn(getState())) return;
    try {
      await tokenStore.loadTokens();
    } catch {
      // The keychain is unreadable until the phone's first unlock. Each request reads it again.
      return;
    }
    if (!tokenStore.getTokens()) await dispatch(endSession('revoked'));
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await requestLogIn(apiClient, credentials)));
  };
}

export function acceptInvite(acceptance: InviteAcceptance): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await requestInviteAcceptance(apiClient, acceptance)));
  };
}

export function resetPassword(reset: PasswordReset): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await requestPasswordReset(apiClient, reset)));
  };
}

/** Ends the session at once, then waits for its revocation. Offline, it is left to expire on the server. */
export function signOut(reason: SessionEndReason = 'signed_out'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, tokenStore }) => {
    const tokens = tokenStore.getTokens();
    await Promise.all([
      dispatch(endSession(reason)),
      tokens && requestLogOut(apiClient, tokens.refreshToken).catch(() => undefined),
    ]);
  };
}

export function deleteAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await requestAccountDeletion(apiClient);
    dispatch(userItemsRemoved(userId));
    dispatch(biometricSettingChanged({ userId, isEnabled: false }));
    await dispatch(endSession('account_deleted'));
  };
}
