import type { Account } from '@frostcall/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/account';

export type SessionEndReason = 'signed_out' | 'revoked' | 'unlock_failed' | 'account_deleted';

interface SessionState {
  account: Account | null;
  /** Why the previous session ended, for the notice on Sign-in. */
  endReason: SessionEndReason | null;
  /** The users who turned on biometric unlock on this device. It survives a sign-out. */
  biometricUserIds: string[];
  /** Failed prompts and wrong passwords since the last unlock. */
  unlockFailureCount: number;
  /** True from a deletion request with no response until the server shows that the account exists. */
  isDeletionUnconfirmed: boolean;
}

const initialState: SessionState = {
  account: null,
  endReason: null,
  biometricUserIds: [],
  unlockFailureCount: 0,
  isDeletionUnconfirmed: false,
};

const { getAccount, updateAccount } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: ({ biometricUserIds }, action: PayloadAction<Account>) => ({
      ...initialState,
      biometricUserIds,
      account: action.payload,
    }),
    sessionEnded: ({ biometricUserIds }, action: PayloadAction<SessionEndReason>) => ({
      ...initialState,
      biometricUserIds,
      endReason: action.payload,
    }),
    biometricSettingChanged(state, action: PayloadAction<{ userId: string; isEnabled: boolean }>) {
      const { userId, isEnabled } = action.payload;
      state.biometricUserIds = state.biometricUserIds.filter(id => id !== userId);
      if (isEnabled) state.biometricUserIds.push(userId);
    },
    deletionResponseLost(state) {
      state.isDeletionUnconfirmed = true;
    },
    unlockFailed(state) {
      state.unlockFailureCount += 1;
    },
    unlockSucceeded(state) {
      state.unlockFailureCount = 0;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
      (state, action) => {
        if (state.account?.user.id !== action.payload.user.id) return;
        state.account = action.payload;
        state.isDeletionUnconfirmed = false;
      },
    );
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsSignedIn: state => state.account !== null,
    selectIsLead: state => state.account?.membership.role === 'lead',
    selectSessionEndReason: state => state.endReason,
    selectIsBiometricEnabled: ({ account, biometricUserIds }) =>
      account !== null && biometricUserIds.includes(account.user.id),
    selectUnlockFailureCount: state => state.unlockFailureCount,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  biometricSettingChanged,
  deletionResponseLost,
  unlockFailed,
  unlockSucceeded,
} = sessionSlice.actions;
export const {
  selectAccount,
  selectIsSignedIn,
  selectIsLead,
  selectSessionEndReason,
  selectIsBiometricEnabled,
  selectUnlockFailureCount,
} = sessionSlice.selectors;
