import type { ReactElement } from 'react';

export function FailedDeliveryNotice(): ReactElement | null {
  return null;
}
