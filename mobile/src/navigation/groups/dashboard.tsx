import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderDashboardScreens(t: TFunction): ReactElement {
  return <></>;
}
