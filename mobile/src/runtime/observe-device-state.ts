import { AppState } from 'react-native';
import { api } from '../api/api';
import type { Network } from '../device/device-services';
import type { AppStore } from '../store/create-store';

/** Keeps RTK Query's `online` and `focused` flags equal to the device's state. Returns the stop function. */
export function observeDeviceState(store: AppStore, network: Network): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  let isOnline = true;
  // The system also launches the app in the background.
  let isForeground = AppState.currentState !== 'background';

  function updateFlags(): void {
    const { online, focused } = store.getState().api.config;
    if (online !== isOnline) store.dispatch(isOnline ? onOnline() : onOffline());
    else if (focused !== isForeground) store.dispatch(isForeground ? onFocus() : onFocusLost());
  }

  // Clearing the cache also resets both flags, so they are checked after every action.
  const unsubscribeStore = store.subscribe(updateFlags);
  const unsubscribeNetwork = network.subscribe(isNowOnline => {
    isOnline = isNowOnline;
    updateFlags();
  });
  const appStateSubscription = AppState.addEventListener('change', status => {
    isForeground = status === 'active';
    updateFlags();
  });

  return () => {
    unsubscribeStore();
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
