import {
  buildAlertPush,
  buildRequest,
  getAlertPhase,
  routes,
  type Page,
  type SentAlert,
} from '@frostcall/contract';
import type { AppThunk } from '../store/create-store';
import { selectAccount } from '../store/session-slice';
import { displayPush } from './display-push';

const MAX_ALERT_AGE_MS = 24 * 60 * 60 * 1000;

function isAwaitingNotification(alert: SentAlert, startTime: number, now: Date): boolean {
  const phase = getAlertPhase(alert, now);
  const isCurrent = phase !== 'replaced' && (phase !== 'ended' || alert.kind === 'all_clear');
  const isRecent = Date.parse(alert.sentAt) > Math.max(startTime, now.getTime() - MAX_ALERT_AGE_MS);
  return isCurrent && isRecent && alert.channels.includes('push') && alert.checkIn === null;
}

/** Displays the alerts whose push this device missed. Never rejects: the next call catches up. */
export function displayMissedAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const user = selectAccount(getState())?.user;
    if (!user?.notificationsEnabled) return;
    const page = await apiClient
      .sendRequest<Page<SentAlert>>(buildRequest(routes.listAlerts, {}))
      .catch(() => null);
    const { startTime, shownAlertIds } = getState().notifications;
    if (!page || startTime === null || selectAccount(getState())?.user.id !== user.id) return;

    const missedAlerts = page.items.filter(
      alert =>
        !shownAlertIds.includes(alert.id) && isAwaitingNotification(alert, startTime, new Date()),
    );
    // Oldest first, so that the newest ends up on top.
    for (const alert of missedAlerts.reverse()) await dispatch(displayPush(buildAlertPush(alert)));
  };
}
