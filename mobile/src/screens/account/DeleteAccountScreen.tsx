import { DELETE_CONFIRMATION } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSolelyLedSitesQuery } from '../../api/account';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineActionNotice } from '../../components/common/QueryStates';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount, selectIsLead } from '../../store/session-slice';
import { deleteAccount } from '../../store/session-thunks';
import { AuthHeading } from '../auth/AuthHeading';
import { LastLeadWarning } from './LastLeadWarning';
import { UnsentItemsNotice } from './UnsentItemsNotice';

export function DeleteAccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isLead = useAppSelector(selectIsLead);
  const isOnline = useIsOnline();
  const sitesQuery = useListSolelyLedSitesQuery(undefined, { skip: !isLead });
  const [confirmation, setConfirmation] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  if (!account) return null;

  function submitDeletion(userId: string): void {
    setIsDeleting(true);
    setErrorMessage(undefined);
    dispatch(deleteAccount(userId)).catch((error: unknown) => {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    });
  }

  const isConfirmed = confirmation.trim() === DELETE_CONFIRMATION;
  const footer = (
    <>
      <OfflineActionNotice message={t('auth.needsConnection')} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <TextField
        label={t('account.delete.confirmLabel', { word: DELETE_CONFIRMATION })}
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setConfirmation}
      />
      <Button
        label={t('account.delete.confirm')}
        tone="danger"
        disabled={!isConfirmed || !isOnline || sitesQuery.isLoading}
        isLoading={isDeleting}
        onPress={() => submitDeletion(account.user.id)}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      <LastLeadWarning query={sitesQuery} />
      <UnsentItemsNotice consequence={t('account.delete.unsent')} />
      <AuthHeading
        title={t('account.delete.heading')}
        message={t('account.delete.message', { organizationName: account.organization.name })}
      />
      <ListGroup title={t('account.delete.removed')}>
        <ListRow icon="account-outline" title={t('account.delete.profile')} />
        <ListRow icon="shield-check-outline" title={t('account.delete.checkIns')} />
        <ListRow icon="message-alert-outline" title={t('account.delete.reports')} />
      </ListGroup>
      <Text variant="secondary" color="secondary">
        {t('account.delete.kept')}
      </Text>
    </StackScreen>
  );
}
