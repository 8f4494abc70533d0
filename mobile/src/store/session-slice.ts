import type { Account } from '@frostcall/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/account';

export type SessionEndReason = 'signed_out' | 'revoked';

interface SessionState {
  account: Account | null;
  /** Why the previous session ended, for the notice on Sign-in. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { account: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>) => ({
      ...initialState,
      account: action.payload,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({
      ...initialState,
      endReason: action.payload,
    }),
  },
  extraReducers(builder) {
    builder.addMatcher(accountApi.endpoints.getAccount.matchFulfilled, (state, action) => {
      if (state.account?.user.id === action.payload.user.id) state.account = action.payload;
    });
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsSignedIn: state => state.account !== null,
    selectIsLead: state => state.account?.membership.role === 'lead',
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectAccount, selectIsSignedIn, selectIsLead } = sessionSlice.selectors;
