import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session-slice';

/** Warns a signed-in user on a form that starts another session. */
export function AccountSwitchNotice(): ReactElement | null {
  const { t } = useTranslation();
  const email = useAppSelector(selectAccount)?.user.email;
  return email ? <Notice tone="warning" message={t('auth.switchesAccount', { email })} /> : null;
}
