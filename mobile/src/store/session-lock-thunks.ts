import { requestPasswordCheck } from '../api/auth';
import { toRequestError } from '../api/request-error';
import type { AppThunk } from './create-store';
import { selectUnlockFailureCount, unlockFailed, unlockSucceeded } from './session-slice';
import { signOut } from './session-thunks';

export const MAX_UNLOCK_FAILURE_COUNT = 3;

function recordUnlockResult(isSuccess: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushState }) => {
    dispatch(isSuccess ? unlockSucceeded() : unlockFailed());
    if (selectUnlockFailureCount(getState()) >= MAX_UNLOCK_FAILURE_COUNT) {
      await dispatch(signOut('unlock_failed'));
    }
    await flushState();
  };
}

/** Resolves to true when the user passed the prompt. A cancel is not a failure. */
export function unlockWithBiometrics(
  promptMessage: string,
  cancelLabel: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { device }) => {
    const result = await device.biometrics.showPrompt(promptMessage, cancelLabel);
    if (result !== 'cancelled') await dispatch(recordUnlockResult(result === 'succeeded'));
    return result === 'succeeded';
  };
}

/** Rejects unless the server confirms `password`. Only a wrong password is a failure. */
export function unlockWithPassword(password: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      await requestPasswordCheck(apiClient, password);
    } catch (error) {
      if (toRequestError(error).code === 'invalid_credentials') {
        await dispatch(recordUnlockResult(false));
      }
      throw error;
    }
    await dispatch(recordUnlockResult(true));
  };
}
