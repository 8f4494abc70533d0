import type { PushPayload } from '@frostcall/contract';
import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../hooks/useIsOnline';
import { useRuntime } from '../runtime/runtime';
import { useAppSelector } from '../store/hooks';
import {
  notificationsStarted,
  permissionRead,
  selectUnconfirmedAlertIds,
} from '../store/notifications-slice';
import { displayMissedAlerts } from './display-missed-alerts';
import { displayPush } from './display-push';
import { sendReceipts } from './send-receipts';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Several retries fit in the 60 seconds after which the server emails the alert. */
const RECEIPT_RETRY_INTERVAL_MS = 15_000;

function usePushDisplay(): void {
  const { socketClient, store } = useRuntime();
  useEffect(() => {
    const { socket } = socketClient;
    const handlePush = (push: PushPayload): void => void store.dispatch(displayPush(push));
    function handleResync(): void {
      // In the foreground, the refetched feed shows what was missed.
      if (!store.getState().api.config.focused) void store.dispatch(displayMissedAlerts());
    }

    store.dispatch(notificationsStarted(Date.now()));
    socket.on('push', handlePush).on('connect', handleResync).on('resync', handleResync);
    return () => {
      socket.off('push', handlePush).off('connect', handleResync).off('resync', handleResync);
    };
  }, [socketClient, store]);
}

function useReceiptSync(): void {
  const { store } = useRuntime();
  const isOnline = useIsOnline();
  const unconfirmedAlertIds = useAppSelector(selectUnconfirmedAlertIds);
  useEffect(() => {
    if (unconfirmedAlertIds.length === 0) return;
    const sendPendingReceipts = (): void => void store.dispatch(sendReceipts());
    sendPendingReceipts();
    const timer = setInterval(sendPendingReceipts, RECEIPT_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, unconfirmedAlertIds, isOnline]);
}

/** Reads the permission again on return from the system settings. */
function usePermissionSync(): void {
  const { device, store } = useRuntime();
  const isForeground = useIsForeground();
  useEffect(() => {
    void device.notifications
      .hasPermission()
      .then(hasPermission => store.dispatch(permissionRead(hasPermission)));
  }, [device, store, isForeground]);
}

/** Runs while a user is signed in. */
export function useNotifications(): void {
  usePushDisplay();
  useReceiptSync();
  usePermissionSync();
  useNotificationNavigation();
}
