import { buildRequest, routes, type CheckInResponse } from '@frostcall/contract';
import { api } from '../api/api';
import type { AppThunk } from './create-store';
import { itemQueued, itemRemoved } from './outbox-slice';
import { selectAccount } from './session-slice';

/** Sends the signed-in user's items. Never rejects: an item that fails stays queued. */
export function sendOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    for (const { userId, alertId, input } of getState().outbox.items) {
      if (userId !== selectAccount(getState())?.user.id) continue;
      try {
        await apiClient.sendRequest(
          buildRequest(routes.putCheckIn, { params: { id: alertId }, body: input }),
        );
      } catch {
        return;
      }
      dispatch(itemRemoved(input.requestId));
      dispatch(api.util.invalidateTags(['Alert']));
    }
  };
}

/** Persists a check-in, then tries to send it. */
export function submitCheckIn(checkIn: {
  alertId: string;
  response: CheckInResponse;
  note?: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, flushState }) => {
    const userId = selectAccount(getState())?.user.id;
    if (!userId) return;
    const { alertId, response, note } = checkIn;
    const input = {
      requestId: device.generateUuid(),
      response,
      note,
      updatedAt: new Date().toISOString(),
    };
    dispatch(itemQueued({ userId, alertId, input }));
    await flushState();
    await dispatch(sendOutbox());
  };
}
