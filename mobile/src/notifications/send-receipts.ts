import { buildRequest, MAX_RECEIPT_BATCH_SIZE, routes } from '@frostcall/contract';
import type { AppThunk } from '../store/create-store';
import { receiptsConfirmed, selectUnconfirmedAlertIds } from '../store/notifications-slice';

/** Sends the newest unconfirmed receipts. Never rejects: after a failure they stay unconfirmed. */
export function sendReceipts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const alertIds = selectUnconfirmedAlertIds(getState()).slice(-MAX_RECEIPT_BATCH_SIZE);
    if (alertIds.length === 0) return;
    await apiClient.sendRequest(buildRequest(routes.confirmReceipts, { body: { alertIds } })).then(
      () => dispatch(receiptsConfirmed(alertIds)),
      () => undefined,
    );
  };
}
