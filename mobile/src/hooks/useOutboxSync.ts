import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRuntime } from '../runtime/runtime';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasUnsentHelp, selectQueuedItems, selectUserId } from '../store/outbox-selectors';
import { sendOutbox } from '../store/outbox-thunks';
import { useIsForeground, useIsOnline } from './useIsOnline';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_HELP_RETRY_DELAY_MS = 10_000;

/** Retries with backoff while items are queued, whatever the device reports about its network. */
function useRetryTimer(): void {
  const dispatch = useAppDispatch();
  const newestItemId = useAppSelector(state => selectQueuedItems(state).at(-1)?.id);
  const maxDelayMs = useAppSelector(selectHasUnsentHelp)
    ? MAX_HELP_RETRY_DELAY_MS
    : MAX_RETRY_DELAY_MS;

  useEffect(() => {
    if (!newestItemId) return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRetry(delayMs: number): void {
      timer = setTimeout(
        () => {
          void dispatch(sendOutbox());
          scheduleRetry(Math.min(delayMs * 2, maxDelayMs));
        },
        delayMs * (0.5 + Math.random() / 2),
      );
    }
    scheduleRetry(MIN_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, newestItemId, maxDelayMs]);
}

function useResultAnnouncement(): void {
  const result = useAppSelector(state => state.outbox.lastResult);
  const previousSessionResult = useRef(result);
  useEffect(() => {
    if (!result || result === previousSessionResult.current) return;
    const { response, isSent } = result;
    const key = response === 'need_help' ? 'help' : 'checkIn';
    AccessibilityInfo.announceForAccessibility(
      t(`alerts.outbox.announcement.${key}.${isSent ? 'sent' : 'queued'}`, {
        response: t(`common.response.${response}`),
      }),
    );
  }, [result]);
}

/** Sends the outbox on sign-in, on reconnect, on foreground and on a timer. */
export function useOutboxSync(): void {
  const dispatch = useAppDispatch();
  const { socket } = useRuntime().socketClient;
  const userId = useAppSelector(selectUserId);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useRetryTimer();
  useResultAnnouncement();

  useEffect(() => {
    const sendItems = (): void => void dispatch(sendOutbox());
    sendItems();
    socket.on('connect', sendItems);
    return () => void socket.off('connect', sendItems);
  }, [dispatch, socket, userId, isOnline, isForeground]);
}
