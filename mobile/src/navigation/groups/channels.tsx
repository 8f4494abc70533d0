import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

export function renderChannelScreens(t: TFunction): ReactElement {
  return <></>;
}
