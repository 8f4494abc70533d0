import type { SentAlert, SocketEventName } from '@frostcall/contract';
import { useEffect } from 'react';
import { useGetAccountQuery } from '../api/account';
import { api, TAG_TYPES, type TagType } from '../api/api';
import { useRuntime } from '../runtime/runtime';
import { receiveAlert, refetchAlert } from '../store/alert-thunks';
import { useIsForeground, useIsOnline } from './useIsOnline';
import { useOfficialTextPrefetch } from './useOfficialTextPrefetch';

/** Events that arrive within this interval share one refetch. */
const REFETCH_INTERVAL_MS = 1000;
const MAX_MAP_REFETCH_DELAY_MS = 5000;

const STALE_TAGS: Record<SocketEventName, readonly TagType[]> = {
  // `useAlertEvents` updates the feed for these two events.
  'alert:sent': ['Draft'],
  'alert:updated': [],
  'draft:new': ['Draft'],
  'draft:updated': ['Draft'],
  'checkin:updated': ['Dashboard'],
  'help:updated': ['HelpRequest', 'Dashboard'],
  'delivery:updated': ['Delivery'],
  'map:updated': ['Map'],
  push: [],
  resync: TAG_TYPES,
};

/** A sent alert reaches every phone of a site at once, so it causes no immediate request. */
function useAlertEvents(): void {
  const { socketClient, store } = useRuntime();
  useEffect(() => {
    const { socket } = socketClient;
    let mapTimer: ReturnType<typeof setTimeout> | undefined;

    function handleSent(alert: SentAlert): void {
      store.dispatch(receiveAlert(alert));
      clearTimeout(mapTimer);
      mapTimer = setTimeout(
        () => store.dispatch(api.util.invalidateTags(['Map'])),
        Math.random() * MAX_MAP_REFETCH_DELAY_MS,
      );
    }

    function handleUpdated({ alertId }: { alertId: string }): void {
      void store.dispatch(refetchAlert(alertId));
    }

    socket.on('alert:sent', handleSent).on('alert:updated', handleUpdated);
    return () => {
      socket.off('alert:sent', handleSent).off('alert:updated', handleUpdated);
      clearTimeout(mapTimer);
    };
  }, [socketClient, store]);
}

/** Keeps the socket connected and refetches the data that its events make stale. */
export function useLiveUpdates(): void {
  const { socketClient, store } = useRuntime();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // The role and sites can change while the user is signed in.
  useGetAccountQuery();
  useOfficialTextPrefetch();
  useAlertEvents();

  useEffect(() => {
    const { socket } = socketClient;
    const staleTags = new Set<TagType>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refetchStaleData(): void {
      timer = undefined;
      if (staleTags.size === 0) return;
      store.dispatch(api.util.invalidateTags([...staleTags]));
      staleTags.clear();
      timer = setTimeout(refetchStaleData, REFETCH_INTERVAL_MS);
    }

    function handleEvent(eventName: SocketEventName): void {
      // A newer server can emit events that this version does not know.
      STALE_TAGS[eventName]?.forEach(tag => staleTags.add(tag));
      if (!timer) refetchStaleData();
    }

    const handleConnect = (): void => handleEvent('resync');
    socket.onAny(handleEvent).on('connect', handleConnect);
    return () => {
      socket.offAny(handleEvent).off('connect', handleConnect);
      socketClient.stop();
      clearTimeout(timer);
    };
  }, [socketClient, store]);

  // Regaining the network or the foreground skips the backoff delay.
  useEffect(() => socketClient.start(), [socketClient, isOnline, isForeground]);
}
