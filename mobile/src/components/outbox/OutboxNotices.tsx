import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedItems, selectRejectedItems } from '../../store/outbox-selectors';
import { isHelpRequest, itemRemoved, type OutboxItem } from '../../store/outbox-slice';
import { selectHasStorageFailed } from '../../store/storage-slice';
import { EmergencyCall } from '../common/EmergencyCall';
import { Notice } from '../common/Notice';

function getRejectionTitle(item: OutboxItem): string {
  if (item.kind === 'issue_report') return t('alerts.outbox.rejected.report');
  if (isHelpRequest(item)) return t('alerts.outbox.rejected.help');
  return t('alerts.outbox.rejected.checkIn', {
    response: t(`common.response.${item.input.response}`),
  });
}

/** The cause, followed by the text that the user wrote. */
function getRejectionMessage(item: OutboxItem): string {
  const cause =
    item.kind === 'check_in' && item.rejectionCode === 'not_found'
      ? t('alerts.outbox.alertUnavailable')
      : t(`errors.${item.rejectionCode ?? 'internal_error'}`);
  const text = item.kind === 'check_in' ? item.input.note : item.input.description;
  return text ? t('alerts.outbox.rejected.withText', { cause, text }) : cause;
}

export function StorageFailureNotice(): ReactElement | null {
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const hasQueuedItems = useAppSelector(selectQueuedItems).length > 0;
  if (!hasStorageFailed) return null;
  return (
    <Notice
      tone="danger"
      icon="content-save-alert-outline"
      title={t('alerts.outbox.storageFailedTitle')}
      message={t(
        hasQueuedItems ? 'alerts.outbox.storageFailedUnsent' : 'alerts.outbox.storageFailedCache',
      )}
    />
  );
}

/** Rejected items and a failed storage write. The parent spaces the notices. */
export function OutboxNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const rejectedItems = useAppSelector(selectRejectedItems);
  return (
    <>
      {rejectedItems.map(item => (
        <Notice
          key={item.id}
          tone="danger"
          title={getRejectionTitle(item)}
          message={getRejectionMessage(item)}
          action={{
            label: t('alerts.outbox.dismiss'),
            onPress: () => dispatch(itemRemoved(item.id)),
          }}
        />
      ))}
      {rejectedItems.some(isHelpRequest) && <EmergencyCall />}
      <StorageFailureNotice />
    </>
  );
}
