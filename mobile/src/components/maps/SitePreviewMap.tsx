import type { ReactElement } from 'react';

export function SitePreviewMap(props: {
  lat: number;
  lon: number;
  name: string;
  isHub: boolean;
}): ReactElement | null {
  return null;
}
