import type { Network } from '@frostcall/mobile/src/device/device-services';

export interface FakeNetwork extends Network {
  /** Changes what the device reports. Requests still reach the server. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
