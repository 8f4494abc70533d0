import { isAnyOf, type Middleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { alertsApi } from '../api/alerts';
import {
  alertChanged,
  applyChangeToAlert,
  applyChangeToPages,
  type AlertChange,
} from './alert-changes';

type ApiState = { api: ReturnType<typeof alertsApi.reducer> };
type ApiDispatch = ThunkDispatch<ApiState, unknown, UnknownAction>;

const { listAlerts, getAlert } = alertsApi.endpoints;
const { selectCachedArgsForQuery, updateQueryData } = alertsApi.util;
const isRequestStart = isAnyOf(listAlerts.matchPending, getAlert.matchPending);
const isRequestFailure = isAnyOf(listAlerts.matchRejected, getAlert.matchRejected);

function patchCachedQueries(dispatch: ApiDispatch, state: ApiState, change: AlertChange): void {
  for (const filter of selectCachedArgsForQuery(state, 'listAlerts')) {
    const { data } = listAlerts.select(filter)(state);
    if (!data) continue;
    const pages = applyChangeToPages(data.pages, change, filter.siteId);
    dispatch(updateQueryData('listAlerts', filter, () => ({ ...data, pages })));
  }
  if (change.type === 'update') {
    dispatch(
      updateQueryData('getAlert', change.alertId, alert => applyChangeToAlert(alert, change)),
    );
  }
}

/**
 * Applies `alertChanged` to the query cache. A response that was in flight during a change may
 * predate it, so the change is applied to that response too.
 */
export const alertCacheMiddleware: Middleware<object, ApiState, ApiDispatch> = store => {
  const changesByRequestId = new Map<string, AlertChange[]>();

  function takeChanges(requestId: string): AlertChange[] {
    const changes = changesByRequestId.get(requestId) ?? [];
    changesByRequestId.delete(requestId);
    return changes;
  }

  return next => action => {
    if (isRequestStart(action)) changesByRequestId.set(action.meta.requestId, []);
    if (isRequestFailure(action)) changesByRequestId.delete(action.meta.requestId);

    if (alertChanged.match(action)) {
      changesByRequestId.forEach(changes => changes.push(action.payload));
      patchCachedQueries(store.dispatch, store.getState(), action.payload);
    }

    if (listAlerts.matchFulfilled(action)) {
      const { siteId } = action.meta.arg.originalArgs;
      const pages = takeChanges(action.meta.requestId).reduce(
        (currentPages, change) => applyChangeToPages(currentPages, change, siteId),
        action.payload.pages,
      );
      return next({ ...action, payload: { ...action.payload, pages } });
    }

    if (getAlert.matchFulfilled(action)) {
      const alert = takeChanges(action.meta.requestId).reduce(applyChangeToAlert, action.payload);
      const result = next({ ...action, payload: alert });
      // The feed takes the detail's newer values, so the two screens agree.
      const values = { checkIn: alert.checkIn, replacedByAlertId: alert.replacedByAlertId };
      store.dispatch(alertChanged({ type: 'update', alertId: alert.id, values }));
      return result;
    }

    return next(action);
  };
};
