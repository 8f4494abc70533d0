import type { ReactElement } from 'react';

export function ManageScreen(): ReactElement | null {
  return null;
}
