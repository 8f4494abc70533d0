import { checkInInputSchema, LIMITS, type SentAlert } from '@frostcall/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../store/hooks';
import { submitCheckIn } from '../../store/outbox-thunks';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmergencyCall } from '../common/EmergencyCall';
import { FormTextField } from '../common/TextField';

const helpFormSchema = checkInInputSchema.pick({ note: true });

interface HelpRequestSheetProps {
  alert: Pick<SentAlert, 'id' | 'siteName'>;
  isVisible: boolean;
  onClose: () => void;
}

/** Confirms "I need help". The note is kept when the sheet closes without sending. */
export function HelpRequestSheet({
  alert,
  isVisible,
  onClose,
}: HelpRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, reset } = useSchemaForm(helpFormSchema, {
    defaultValues: { note: '' },
  });
  // The button stays on screen during the closing animation, where a second tap must send nothing.
  const canSend = useRef(isVisible);
  useEffect(() => {
    canSend.current = isVisible;
  }, [isVisible]);

  function sendRequest({ note }: { note?: string | null }): void {
    if (!canSend.current) return;
    canSend.current = false;
    void dispatch(
      submitCheckIn({ alertId: alert.id, response: 'need_help', note: note || undefined }),
    );
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('alerts.help.confirmTitle')}
      message={t('alerts.help.confirmMessage', { siteName: alert.siteName })}
      confirmLabel={t('alerts.help.send')}
      isDestructive
      onConfirm={() => void handleSubmit(sendRequest)()}
    >
      <EmergencyCall />
      <FormTextField
        control={control}
        name="note"
        label={t('alerts.help.note')}
        placeholder={t('alerts.help.notePlaceholder')}
        characterLimit={LIMITS.checkInNoteLength}
        multiline
      />
    </ConfirmSheet>
  );
}
