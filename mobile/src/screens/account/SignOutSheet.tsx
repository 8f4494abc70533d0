import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session-thunks';
import { UnsentItemsNotice } from './UnsentItemsNotice';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...props}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      onConfirm={() => void dispatch(signOut())}
    >
      <UnsentItemsNotice consequence={t('account.signOut.unsent')} />
    </ConfirmSheet>
  );
}
