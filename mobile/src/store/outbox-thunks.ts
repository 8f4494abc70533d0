import {
  buildRequest,
  checkInSchema,
  issueReportSchema,
  routes,
  type CheckInResponse,
  type IssueReportForm,
} from '@frostcall/contract';
import { alertsApi } from '../api/alerts';
import { flattenPages } from '../api/api';
import { toRequestError } from '../api/request-error';
import { APP_VERSION } from '../app-version';
import { alertChanged } from './alert-changes';
import type { AppThunk, RootState } from './create-store';
import { selectOutboxItems, selectUserId } from './outbox-selectors';
import {
  attemptFailed,
  checkInConfirmed,
  getQueuedCheckIns,
  getSendableItems,
  itemQueued,
  itemRejected,
  itemRemoved,
  rejectionCodeSchema,
  type OutboxItem,
} from './outbox-slice';

const INITIAL_ITEM_STATE = { hasFailed: false, rejectionCode: null };

function selectSendableItems(state: RootState): OutboxItem[] {
  return getSendableItems(selectOutboxItems(state), selectUserId(state));
}

/** Rejects unless the response is the stored record: a captive portal also answers 200. */
function requestItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    if (item.kind === 'issue_report') {
      const request = buildRequest(routes.createIssueReport, { body: item.input });
      issueReportSchema.parse(await apiClient.sendRequest(request));
      dispatch(itemRemoved(item.id));
      return;
    }

    const { alertId, input } = item;
    const request = buildRequest(routes.putCheckIn, { params: { id: alertId }, body: input });
    const checkIn = checkInSchema.parse(await apiClient.sendRequest(request));
    // The response to a superseded item may be older than the cached check-in.
    if (!selectOutboxItems(getState()).some(({ id }) => id === item.id)) return;
    // The cache changes before the item leaves, so the previous response is never shown between.
    if (selectUserId(getState()) === item.userId) {
      dispatch(alertChanged({ type: 'update', alertId, values: { checkIn } }));
    }
    dispatch(checkInConfirmed({ item, updatedAt: checkIn.updatedAt }));
  };
}

function sendItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushState }) => {
    await flushState();
    // The user may have signed out or replaced the item during the write.
    if (!selectSendableItems(getState()).some(({ id }) => id === item.id)) return;
    try {
      await dispatch(requestItem(item));
    } catch (error) {
      const code = rejectionCodeSchema.safeParse(toRequestError(error).code).data;
      dispatch(code ? itemRejected({ id: item.id, code }) : attemptFailed(item.id));
    }
  };
}

/**
 * Tries each of the signed-in user's items once, and resolves when those attempts have ended.
 * Never rejects. Concurrent calls share the attempts, and a stalled one delays no other item.
 */
export function sendOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pendingSends, flushState }) => {
    // An item that waits behind an attempt in progress must be in storage too.
    await flushState();
    const attemptedIds = new Set<string>();
    for (;;) {
      const items = selectSendableItems(getState()).filter(({ id }) => !attemptedIds.has(id));
      const item = items.find(({ id }) => !pendingSends.has(id)) ?? items[0];
      if (!item) return flushState();

      attemptedIds.add(item.id);
      const pendingSend =
        pendingSends.get(item.id) ??
        dispatch(sendItem(item)).finally(() => pendingSends.delete(item.id));
      pendingSends.set(item.id, pendingSend);
      await pendingSend;
    }
  };
}

/** The time of each check-in to the alert that this device knows, queued or stored. */
function selectCheckInTimes(state: RootState, userId: string, alertId: string): number[] {
  const { listAlerts, getAlert } = alertsApi.endpoints;
  const alerts = [
    getAlert.select(alertId)(state).data,
    ...flattenPages(listAlerts.select({})(state).data),
    ...(state.offlineCache.feed?.data ?? []),
  ];
  const checkIns = [
    ...getQueuedCheckIns(state.outbox.items, { userId, alertId }).map(item => item.input),
    ...alerts.flatMap(alert => (alert?.id === alertId && alert.checkIn) || []),
  ];
  const confirmedTime = state.outbox.confirmedTimes.find(
    time => time.userId === userId && time.alertId === alertId,
  );
  return [...checkIns.map(({ updatedAt }) => Date.parse(updatedAt)), confirmedTime?.timeMs ?? 0];
}

/** Persists a check-in, then tries to send it. */
export function submitCheckIn(
  { alertId, response, note }: { alertId: string; response: CheckInResponse; note?: string },
  tappedAt = new Date(),
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    // The server keeps the latest time, so a clock that is behind must not date a tap earlier.
    const time = Math.max(tappedAt.getTime(), ...selectCheckInTimes(getState(), userId, alertId));
    const id = device.generateUuid();
    const input = { requestId: id, response, note, updatedAt: new Date(time).toISOString() };
    dispatch(itemQueued({ ...INITIAL_ITEM_STATE, kind: 'check_in', id, userId, alertId, input }));
    await dispatch(sendOutbox());
  };
}

/** Persists a report and starts to send it. Returns its outbox id. */
export function submitIssueReport(form: IssueReportForm): AppThunk<string | undefined> {
  return (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    if (!userId) return undefined;
    const id = device.generateUuid();
    const input = { ...form, id, appVersion: APP_VERSION, createdAt: new Date().toISOString() };
    dispatch(itemQueued({ ...INITIAL_ITEM_STATE, kind: 'issue_report', id, userId, input }));
    void dispatch(sendOutbox());
    return id;
  };
}
