import type { SentAlert } from '@frostcall/contract';
import { alertsApi } from '../api/alerts';
import { alertChanged } from './alert-changes';
import type { AppThunk } from './create-store';

/** Adds a newly sent alert to the feed and marks the alert that it replaces. */
export function receiveAlert(alert: SentAlert): AppThunk {
  return dispatch => {
    dispatch(alertChanged({ type: 'insert', alert }));
    if (!alert.previousAlertId) return;
    const values = { replacedByAlertId: alert.id };
    dispatch(alertChanged({ type: 'update', alertId: alert.previousAlertId, values }));
  };
}

/** Fetches one alert. The response also updates the feed and the offline cache. */
export function refetchAlert(alertId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // A new request would join a running one, whose response may predate the change.
    await dispatch(alertsApi.util.getRunningQueryThunk('getAlert', alertId));
    await dispatch(
      alertsApi.endpoints.getAlert.initiate(alertId, { subscribe: false, forceRefetch: true }),
    );
  };
}
