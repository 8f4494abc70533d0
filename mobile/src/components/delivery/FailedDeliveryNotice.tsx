import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFailedDeliveriesQuery } from '../../api/delivery';
import { useAppSelector } from '../../store/hooks';
import { selectIsLead } from '../../store/session-slice';
import { Notice } from '../common/Notice';

/** Tells a lead about recent failed deliveries, and opens the dashboard of the latest alert. */
export function FailedDeliveryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLead = useAppSelector(selectIsLead);
  const { currentData: deliveries = [] } = useListFailedDeliveriesQuery(undefined, {
    skip: !isLead,
  });
  const [latestDelivery] = deliveries;
  if (!latestDelivery) return null;

  const { alertId, alertTitle, siteName, channelType } = latestDelivery;
  const hasSeveralAlerts = deliveries.some(delivery => delivery.alertId !== alertId);
  return (
    <Notice
      tone="danger"
      title={
        deliveries.length > 1
          ? t('delivery.failedNotice.titleMany', { count: deliveries.length })
          : t(`delivery.failedNotice.title.${channelType}`)
      }
      message={t(`delivery.failedNotice.${hasSeveralAlerts ? 'messageMany' : 'message'}`, {
        alertTitle,
        siteName,
      })}
      action={{
        label: t('delivery.failedNotice.action'),
        onPress: () => navigation.navigate('CheckInDashboard', { alertId }),
      }}
    />
  );
}
