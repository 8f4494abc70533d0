import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './create-store';
import { isHelpRequest, type OutboxItem } from './outbox-slice';
import { selectAccount } from './session-slice';

export function selectUserId(state: RootState): string | undefined {
  return selectAccount(state)?.user.id;
}

export function selectOutboxItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

const selectOwnItems = createSelector([selectOutboxItems, selectUserId], (items, userId) =>
  items.filter(item => item.userId === userId),
);

/** The signed-in user's items that wait to be sent. */
export const selectQueuedItems = createSelector([selectOwnItems], items =>
  items.filter(item => !item.rejectionCode),
);

export const selectRejectedItems = createSelector([selectOwnItems], items =>
  items.filter(item => item.rejectionCode),
);

export function selectHasUnsentHelp(state: RootState): boolean {
  return selectQueuedItems(state).some(isHelpRequest);
}
