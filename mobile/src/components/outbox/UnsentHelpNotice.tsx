import type { ReactElement } from 'react';

export function UnsentHelpNotice(): ReactElement | null {
  return null;
}
