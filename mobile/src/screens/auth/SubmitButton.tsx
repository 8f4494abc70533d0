import type { ReactElement } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { OfflineActionNotice } from '../../components/common/QueryStates';
import { useIsOnline } from '../../hooks/useIsOnline';

interface SubmitButtonProps<Values extends FieldValues> {
  label: string;
  formState: FormState<Values>;
  offlineMessage?: string;
  onPress: () => void;
}

/** A form's button, below its `root` error or the reason why it is disabled. */
export function SubmitButton<Values extends FieldValues>({
  label,
  formState,
  offlineMessage,
  onPress,
}: SubmitButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = formState.errors.root?.message;
  return (
    <>
      <OfflineActionNotice message={offlineMessage ?? t('auth.needsConnection')} />
      {isOnline && errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={label}
        disabled={!isOnline}
        isLoading={formState.isSubmitting}
        onPress={onPress}
      />
    </>
  );
}
