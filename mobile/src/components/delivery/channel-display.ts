import {
  joinAddresses,
  splitAddresses,
  type ChannelType,
  type FailureCause,
} from '@frostcall/contract';
import { t } from 'i18next';
import type { IconName } from '../common/Icon';

export const CHANNEL_ICONS: Record<ChannelType, IconName> = {
  slack: 'slack',
  teams: 'microsoft-teams',
  email: 'email-outline',
};

/** The masked link, or the first address and the number of others. */
export function summarizeTarget(type: ChannelType, target: string): string {
  if (type !== 'email') return target;
  const [address = '', ...otherAddresses] = splitAddresses(target);
  if (otherAddresses.length === 0) return target;
  return t('channels.moreAddresses', { address, count: otherAddresses.length });
}

export function describeFailure(
  type: ChannelType,
  cause: FailureCause,
  failedAddresses: string[],
): string {
  return t(`delivery.cause.${cause}`, {
    name: t(`common.deliveryType.${type}`),
    addresses: joinAddresses(failedAddresses) || t('delivery.unnamedAddress'),
  });
}
