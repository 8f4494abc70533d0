import type { ReactElement } from 'react';

export function DeliveryStatus(props: { alertId: string }): ReactElement | null {
  return null;
}
