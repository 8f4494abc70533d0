import { channelTypeSchema, type Delivery } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListDeliveriesQuery } from '../../api/delivery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectIsLead } from '../../store/session-slice';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { DeliveryRow } from './DeliveryRow';

/** By type and not by status, so that a row stays where it is after a retry. */
function compareDeliveries(first: Delivery, second: Delivery): number {
  const types = channelTypeSchema.options;
  return types.indexOf(first.channelType) - types.indexOf(second.channelType);
}

/** A sent alert's result for each channel. Renders nothing for an employee, or with no channels. */
export function DeliveryStatus({ alertId }: { alertId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isLead = useAppSelector(selectIsLead);
  const isOnline = useIsOnline();
  const { currentData, error, refetch } = useListDeliveriesQuery(alertId, { skip: !isLead });

  if (!currentData && error && isOnline) {
    return (
      <Notice
        icon="cloud-alert-outline"
        message={t('delivery.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!currentData?.length) return null;
  return (
    <ListGroup title={t('delivery.title')}>
      {[...currentData].sort(compareDeliveries).map(delivery => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
    </ListGroup>
  );
}
