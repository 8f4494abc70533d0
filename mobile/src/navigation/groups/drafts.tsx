import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderDraftScreens(t: TFunction): ReactElement {
  return <></>;
}
