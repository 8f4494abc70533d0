import type { ReactElement } from 'react';

export function NotificationSetting(): ReactElement | null {
  return null;
}
