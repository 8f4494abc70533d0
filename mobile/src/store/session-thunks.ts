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
import { toRequestError, type RequestErrorCode } from '../api/request-error';
import type { AppThunk } from './create-store';
import { selectUserId } from './outbox-selectors';
import { userItemsRemoved } from './outbox-slice';
import {
  biometricSettingChanged,
  deletionResponseLost,
  selectIsSignedIn,
  selectSessionEndReason,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from './session-slice';

/** After these errors, the server may or may not have run the request. */
const LOST_RESPONSE_CODES: RequestErrorCode[] = ['network_error', 'timeout', 'service_unavailable'];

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

/** Removes the tokens, the notifications and the cached data. The outbox stays. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, tokenStore, flushState }) => {
    dispatch(sessionEnded(reason));
    // The next user of this phone must not see or answer them.
    void device.notifications.dismiss();
    // Tokens that stay in the keychain are never read without a persisted account.
    await tokenStore.clearTokens().catch(() => undefined);
    dispatch(api.util.resetApiState());
    await flushState();
  };
}

function endDeletedSession(userId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(userItemsRemoved(userId));
    dispatch(biometricSettingChanged({ userId, isEnabled: false }));
    await dispatch(endSession('account_deleted'));
  };
}

/** Handles the server's refusal of the session, which also confirms an unconfirmed deletion. */
export function endRevokedSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { account, isDeletionUnconfirmed } = getState().session;
    return dispatch(
      account && isDeletionUnconfirmed ? endDeletedSession(account.user.id) : endSession('revoked'),
    );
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
  return async (dispatch, getState, { apiClient, flushState }) => {
    try {
      await requestAccountDeletion(apiClient);
    } catch (error) {
      if (!LOST_RESPONSE_CODES.includes(toRequestError(error).code)) throw error;
      // The deletion disconnects the socket, whose reconnect can end the session before the timeout.
      if (selectSessionEndReason(getState()) === 'revoked') {
        return dispatch(endDeletedSession(userId));
      }
      if (selectUserId(getState()) === userId) {
        dispatch(deletionResponseLost());
        dispatch(api.util.invalidateTags(['Account']));
        await flushState();
      }
      throw error;
    }
    await dispatch(endDeletedSession(userId));
  };
}
