import { MAX_RECEIPT_BATCH_SIZE, type SentAlert } from '@frostcall/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../device/device-context';
import { useIsForeground } from '../hooks/useIsOnline';
import { useIsScreenObscured } from '../hooks/useIsScreenObscured';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { alertsShown } from '../store/notifications-slice';

/** Returns the same array for as long as the ids stay the same. */
function useStableIds(alerts: SentAlert[]): string[] {
  return useAppSelector(() => alerts.map(alert => alert.id), shallowEqual);
}

/** For a screen that shows `alerts`, newest first: confirms their receipts while the user can see it. */
export function useAlertReceipts(alerts: SentAlert[]): void {
  const dispatch = useAppDispatch();
  const { notifications } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isObscured = useIsScreenObscured();
  const isVisible = isFocused && isForeground && !isObscured;
  const newestAlerts = alerts.slice(0, MAX_RECEIPT_BATCH_SIZE);
  const alertIds = useStableIds(newestAlerts);
  const answeredAlertIds = useStableIds(newestAlerts.filter(alert => alert.checkIn));

  useEffect(() => {
    if (isVisible) dispatch(alertsShown(alertIds));
  }, [dispatch, isVisible, alertIds]);

  useEffect(() => {
    // A leftover "Got it" button would overwrite the answer.
    if (answeredAlertIds.length > 0) void notifications.dismiss(answeredAlertIds);
  }, [notifications, answeredAlertIds]);
}
