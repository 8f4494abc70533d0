import type { NotificationEvent } from '../device/notifications';
import '../i18n/i18n';
import type { Runtime } from '../runtime/runtime';
import type { AppThunk } from '../store/create-store';
import { pendingTargetChanged } from '../store/notifications-slice';
import { sendOutbox, submitCheckIn } from '../store/outbox-thunks';
import { selectIsBiometricEnabled, selectIsSignedIn } from '../store/session-slice';
import { displayMissedAlerts } from './display-missed-alerts';
import { sendReceipts } from './send-receipts';

function handleNotificationEvent({ action, target }: NotificationEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    // A notification from before biometric unlock was turned on still has its button.
    if (action === 'open' || selectIsBiometricEnabled(getState())) {
      dispatch(pendingTargetChanged(target));
      return;
    }
    await Promise.all([
      dispatch(submitCheckIn({ alertId: target.alertId, response: 'got_it' })),
      device.notifications.dismiss([target.alertId]),
    ]);
  };
}

function syncInBackground(): AppThunk<Promise<void>> {
  return async dispatch => {
    // In parallel, because the system allows about 30 seconds.
    await Promise.all([
      dispatch(sendOutbox()),
      dispatch(displayMissedAlerts()).then(() => dispatch(sendReceipts())),
    ]);
  };
}

/** Registers the work that the system can start while no screen is mounted. */
export function registerBackgroundTasks({ device, store, ready }: Runtime): void {
  async function runTask(task: AppThunk<Promise<void>>): Promise<void> {
    await ready;
    if (!selectIsSignedIn(store.getState())) return;
    await store.dispatch(task);
    // The system may end the process as soon as this function returns.
    await store.dispatch((_dispatch, _getState, { flushState }) => flushState());
  }

  device.notifications.setEventHandler(event => runTask(handleNotificationEvent(event)));
  device.backgroundFetch.setTask(() => runTask(syncInBackground()));
}
