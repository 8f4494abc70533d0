import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderAccountScreens(t: TFunction): ReactElement {
  return <></>;
}
