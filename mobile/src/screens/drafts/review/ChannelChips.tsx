import type { DeliveryType } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { FieldError } from '../../../components/common/FieldError';
import type { IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../theme/tokens';
import { ChipGroup } from '../FieldGroup';
import { getUnreachableMessage } from './recipient-text';
import type { Recipients } from './useRecipients';

const CHANNEL_ICONS: Record<DeliveryType, IconName> = {
  push: 'bell-outline',
  slack: 'slack',
  teams: 'microsoft-teams',
  email: 'email-outline',
};

interface ChannelChipsProps {
  recipients: Recipients;
  isDisabled: boolean;
}

export function ChannelChips({ recipients, isDisabled }: ChannelChipsProps): ReactElement {
  const { t } = useTranslation();
  const { offeredChannels, chosenChannels, sites, toggleChannel } = recipients;
  const error = getUnreachableMessage(recipients);
  const hint = [
    sites.some(site => site.channels.length < chosenChannels.length) &&
      t('drafts.channels.differBySite'),
    !chosenChannels.includes('push') && t('drafts.channels.pushOff'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View style={styles.field}>
      <ChipGroup role="group" label={t('drafts.channels.label')}>
        {offeredChannels.map(type => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`common.deliveryType.${type}`)}
            icon={CHANNEL_ICONS[type]}
            isSelected={chosenChannels.includes(type)}
            disabled={isDisabled}
            onPress={() => toggleChannel(type)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
