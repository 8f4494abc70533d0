import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentItemCount } from '../../store/outbox-slice';
import { selectAccount } from '../../store/session-slice';

/** Warns of the signed-in user's outbox items. Renders nothing when there are none. */
export function UnsentItemsNotice({ consequence }: { consequence: string }): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAppSelector(selectAccount)?.user.id;
  const count = useAppSelector(state => (userId ? selectUnsentItemCount(state, userId) : 0));
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('account.unsentItems', { count })}
      message={consequence}
    />
  );
}
