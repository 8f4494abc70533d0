import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderManagementScreens(t: TFunction): ReactElement {
  return <></>;
}
