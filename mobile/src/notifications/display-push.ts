import { getSeverityRank, type PushPayload } from '@frostcall/contract';
import type { LocalNotification } from '../device/notifications';
import type { AppThunk } from '../store/create-store';
import { alertsShown, pushHandled } from '../store/notifications-slice';
import { selectIsBiometricEnabled, selectIsSignedIn } from '../store/session-slice';

function toNotification(push: PushPayload, isBiometricEnabled: boolean): LocalNotification {
  const { id, kind, alertId, title, body, severity } = push;
  if (kind === 'help_request' || kind === 'help_update') {
    const target = { screen: 'Alerts', alertId } as const;
    return { id, title, body, urgency: 'help', target, hasGotItButton: false };
  }
  // Unrated alerts include civil emergencies and avalanche warnings.
  const isUrgent = severity === 'Unknown' || getSeverityRank(severity) >= getSeverityRank('Severe');
  return {
    // A reminder replaces the notification of its alert.
    id: alertId,
    title,
    body,
    urgency: isUrgent ? 'urgent' : 'standard',
    target: { screen: 'AlertDetail', alertId },
    // The button would answer for the user without the unlock.
    hasGotItButton: !isBiometricEnabled,
  };
}

/** Displays a push unless this device has handled its id. A displayed alert earns a receipt. */
export function displayPush(push: PushPayload): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const state = getState();
    if (!selectIsSignedIn(state) || state.notifications.notifiedIds.includes(push.id)) return;
    dispatch(pushHandled(push.id));

    const notification = toNotification(push, selectIsBiometricEnabled(state));
    // With no receipt, the server emails the alert instead.
    const isDisplayed = await device.notifications.display(notification).catch(() => false);
    if (isDisplayed && notification.target.screen === 'AlertDetail') {
      dispatch(alertsShown([push.alertId]));
    }
  };
}
