import type { CheckInInput } from '@frostcall/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface OutboxItem {
  userId: string;
  alertId: string;
  input: CheckInInput;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] as OutboxItem[] },
  reducers: {
    itemQueued(state, action: PayloadAction<OutboxItem>) {
      state.items.push(action.payload);
    },
    itemRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.input.requestId !== action.payload);
    },
    /** The user's account was deleted. */
    userItemsRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.userId !== action.payload);
    },
  },
  selectors: {
    selectUnsentItemCount: (state, userId: string) =>
      state.items.filter(item => item.userId === userId).length,
  },
});

export const { itemQueued, itemRemoved, userItemsRemoved } = outboxSlice.actions;
export const { selectUnsentItemCount } = outboxSlice.selectors;
