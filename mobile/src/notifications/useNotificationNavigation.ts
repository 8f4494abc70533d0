import { useEffect } from 'react';
import { useRuntime } from '../runtime/runtime';
import { useAppSelector } from '../store/hooks';
import { pendingTargetChanged, selectPendingTarget } from '../store/notifications-slice';

/** Opens the target of a tapped notification as soon as navigation is ready. */
export function useNotificationNavigation(): void {
  const { device, navigationRef, store } = useRuntime();
  const target = useAppSelector(selectPendingTarget);

  useEffect(() => {
    void device.notifications.getLaunchTarget().then(launchTarget => {
      // Android still reports the launch after a sign-out, when it belongs to the previous user.
      const hasNotified = store.getState().notifications.notifiedIds.length > 0;
      if (launchTarget && hasNotified) store.dispatch(pendingTargetChanged(launchTarget));
    });
  }, [device, store]);

  useEffect(() => {
    if (!target) return;
    const openTarget = (): void => {
      store.dispatch(pendingTargetChanged(null));
      if (target.screen === 'Alerts') {
        navigationRef.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
      } else navigationRef.navigate('AlertDetail', { alertId: target.alertId });
    };
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', openTarget);
    openTarget();
  }, [navigationRef, store, target]);
}
