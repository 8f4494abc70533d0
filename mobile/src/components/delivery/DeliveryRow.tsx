import { splitAddresses, type Delivery } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRetryDeliveryMutation } from '../../api/delivery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { OfflineActionNotice } from '../common/QueryStates';
import { Text } from '../common/Text';
import { describeFailure } from './channel-display';
import { ChannelHeading } from './ChannelHeading';

function StatusBadge({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { status, failureCause, failedAddresses, target } = delivery;
  if (status === 'delivered') {
    return <Badge tone="success" icon="check" label={t('delivery.status.delivered')} />;
  }
  if (status === 'failed') {
    const isPartial =
      failedAddresses.length > 0 && failedAddresses.length < splitAddresses(target ?? '').length;
    const label = t(isPartial ? 'delivery.status.partial' : 'delivery.status.failed');
    return <Badge tone="danger" icon="alert-circle-outline" label={label} />;
  }
  return failureCause ? (
    <Badge tone="warning" icon="refresh" label={t('delivery.status.retrying')} />
  ) : (
    <Badge icon="clock-outline" label={t('delivery.status.sending')} />
  );
}

function FailureActions({
  delivery,
  channelId,
}: {
  delivery: Delivery;
  channelId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [retryDelivery, { isLoading, error }] = useRetryDeliveryMutation();
  return (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <OfflineActionNotice />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          aria-label={t('delivery.retryLabel', {
            name: t(`channels.type.${delivery.channelType}`),
          })}
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={() => void retryDelivery(delivery.id)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="outlined"
          tone="neutral"
          label={t('delivery.editChannel')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ChannelEdit', { siteId: delivery.siteId, channelId })}
          style={styles.action}
        />
      </View>
    </>
  );
}

export function DeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const { channelId, channelType, target, status, failureCause, failedAddresses } = delivery;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <ChannelHeading type={channelType} target={target} />
        </View>
        <View style={styles.badge}>
          <StatusBadge delivery={delivery} />
        </View>
      </View>
      {failureCause && (
        <Text variant="secondary" color={status === 'failed' ? 'danger' : 'secondary'}>
          {describeFailure(channelType, failureCause, failedAddresses)}
        </Text>
      )}
      {status === 'failed' && channelId && (
        <FailureActions delivery={delivery} channelId={channelId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base, paddingVertical: spacing.md, gap: 10 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  heading: { flexGrow: 1, flexBasis: 170 },
  badge: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 110 },
});
