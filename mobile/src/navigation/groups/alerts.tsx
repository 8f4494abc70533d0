import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderAlertScreens(t: TFunction): ReactElement {
  return <></>;
}
