import type { DeliveryType } from '@frostcall/contract';
import { t } from 'i18next';
import type { Recipients } from './useRecipients';

export function formatChannels(channels: DeliveryType[]): string {
  return channels.map(type => t(`common.deliveryType.${type}`)).join(', ');
}

export function formatMemberCount(count: number): string {
  return t('common.peopleCount', { count });
}

export function getUnreachableMessage({ unreachableSites }: Recipients): string | undefined {
  const [site] = unreachableSites;
  return (
    site &&
    t('drafts.channels.unreachable', { count: unreachableSites.length, siteName: site.siteName })
  );
}
