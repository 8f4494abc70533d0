import type { ReactElement } from 'react';

export function DraftsQueueScreen(): ReactElement | null {
  return null;
}
