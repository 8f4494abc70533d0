import type { ReactElement } from 'react';

export function WeatherOutageNotice(): ReactElement | null {
  return null;
}
