import type { WeatherStatus } from '@frostcall/contract';
import { useGetWeatherStatusQuery } from '../../api/weather';
import { useIsOnline } from '../../hooks/useIsOnline';

const REFRESH_INTERVAL_MS = 30_000;

interface WeatherStatusState {
  /** The last answer, which can be outdated when `isUnavailable` is true. */
  status: WeatherStatus | undefined;
  /** The device's time of that answer. */
  receivedAt: number;
  isUnavailable: boolean;
}

export function useWeatherStatus(): WeatherStatusState {
  const isOnline = useIsOnline();
  const { data, fulfilledTimeStamp, error } = useGetWeatherStatusQuery(undefined, {
    pollingInterval: isOnline ? REFRESH_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return {
    status: data,
    receivedAt: fulfilledTimeStamp ?? 0,
    isUnavailable: !isOnline || error !== undefined,
  };
}
