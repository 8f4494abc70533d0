import type { ReactElement } from 'react';

export function OpenHelpRequests(): ReactElement | null {
  return null;
}
