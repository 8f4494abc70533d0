import type { ReactElement } from 'react';

export function WeatherStatusLine(): ReactElement | null {
  return null;
}
