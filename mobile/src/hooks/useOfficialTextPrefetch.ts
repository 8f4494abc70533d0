import { getAlertPhase } from '@frostcall/contract';
import { useEffect } from 'react';
import { refetchAlert } from '../store/alert-thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsOnline } from './useIsOnline';

const MIN_DELAY_MS = 10_000;
const MAX_JITTER_MS = 50_000;

/** Caches the official text of alerts in effect, one at a time, for offline reading. */
export function useOfficialTextPrefetch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const alertId = useAppSelector(
    ({ offlineCache }) =>
      offlineCache.feed?.data.find(
        alert =>
          alert.sourceEvent &&
          !offlineCache.officialTexts[alert.id] &&
          ['upcoming', 'active'].includes(getAlertPhase(alert, new Date())),
      )?.id,
  );

  useEffect(() => {
    if (!alertId || !isOnline) return;
    // Jitter spreads the requests of all phones that received the same alert.
    const timer = setInterval(
      () => void dispatch(refetchAlert(alertId)),
      MIN_DELAY_MS + Math.random() * MAX_JITTER_MS,
    );
    return () => clearInterval(timer);
  }, [alertId, isOnline, dispatch]);
}
