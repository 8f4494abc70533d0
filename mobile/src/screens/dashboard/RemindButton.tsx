import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemindMembersMutation } from '../../api/check-ins';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { showToast } from '../../components/common/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { getErrorMessage } from '../../i18n/error-message';
import { formatTime } from '../../i18n/format-time';

const CLOCK_INTERVAL_MS = 5000;

interface RemindButtonProps {
  alertId: string;
  noResponseCount: number;
  nextReminderAt: string | null;
}

export function RemindButton({
  alertId,
  noResponseCount,
  nextReminderAt,
}: RemindButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [remindMembers, { isLoading }] = useRemindMembersMutation();
  const isWaiting = nextReminderAt !== null && new Date(nextReminderAt) > now;

  async function handlePress(): Promise<void> {
    const { data, error } = await remindMembers(alertId);
    if (!data) return showToast('error', getErrorMessage(error));
    const sentMessage = t('dashboard.remind.sent', { count: data.remindedCount });
    if (data.mutedCount === 0) return showToast('success', sentMessage);
    showToast('info', `${sentMessage} ${t('dashboard.remind.muted', { count: data.mutedCount })}`);
  }

  if (isWaiting) {
    return (
      <Notice
        icon="clock-outline"
        message={t('dashboard.remind.wait', { time: formatTime(nextReminderAt, now) })}
      />
    );
  }
  return (
    <Button
      variant="tinted"
      icon="bell-ring-outline"
      label={t('dashboard.remind.action', { count: noResponseCount })}
      isLoading={isLoading}
      disabled={!isOnline}
      onPress={() => void handlePress()}
    />
  );
}
