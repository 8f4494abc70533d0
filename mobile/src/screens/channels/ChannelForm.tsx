import { channelTypeSchema, LIMITS, splitAddresses, type Channel } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateChannelMutation, useUpdateChannelMutation } from '../../api/channels';
import { toRequestError } from '../../api/request-error';
import { IconTile } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { ListGroup } from '../../components/common/ListGroup';
import { OptionRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineActionNotice } from '../../components/common/QueryStates';
import { StackScreen } from '../../components/common/StackScreen';
import { FormTextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/Toast';
import { CHANNEL_ICONS } from '../../components/delivery/channel-display';
import { ChannelHeading } from '../../components/delivery/ChannelHeading';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../i18n/error-message';
import { createChannelFormSchema, type ChannelFormValues } from './channel-form-schema';

interface ChannelFormProps {
  siteId: string;
  /** Absent when adding. */
  channel?: Channel;
}

export function ChannelForm({ siteId, channel }: ChannelFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [createChannel] = useCreateChannelMutation();
  const [updateChannel] = useUpdateChannelMutation();
  const [isDone, setIsDone] = useState(false);
  // The app knows only the mask of a saved URL, so its field starts empty.
  const hasSavedUrl = channel !== undefined && channel.type !== 'email';
  const { control, formState, handleSubmit, setValue, setError, clearErrors } = useSchemaForm(
    createChannelFormSchema(hasSavedUrl),
    {
      defaultValues: {
        type: channel?.type ?? 'slack',
        target: channel && !hasSavedUrl ? splitAddresses(channel.target).join('\n') : '',
      },
    },
  );
  const type = useWatch({ control, name: 'type' });
  const isEmail = type === 'email';
  const saveError = formState.errors.root?.message;

  async function saveChannel(body: ChannelFormValues): Promise<void> {
    if (hasSavedUrl && !body.target) return setIsDone(true);
    const { error } = await (channel
      ? updateChannel({ id: channel.id, body })
      : createChannel({ siteId, body }));
    if (error) {
      const fieldName = toRequestError(error).code === 'webhook_not_public' ? 'target' : 'root';
      return setError(fieldName, { message: getErrorMessage(error) });
    }
    showToast('success', t('channels.form.saved'));
    setIsDone(true);
  }

  const footer = (
    <>
      {saveError ? <Notice tone="danger" message={saveError} /> : null}
      <OfflineActionNotice />
      <Button
        label={t('channels.form.save')}
        isLoading={formState.isSubmitting}
        disabled={!isOnline}
        onPress={() => void handleSubmit(saveChannel)()}
      />
    </>
  );

  return (
    <StackScreen footer={footer}>
      {channel ? (
        <Card>
          <ChannelHeading type={channel.type} target={channel.target} />
        </Card>
      ) : (
        <ListGroup>
          {channelTypeSchema.options.map(option => (
            <OptionRow
              key={option}
              role="radio"
              aria-label={t(`channels.type.${option}`)}
              leading={<IconTile icon={CHANNEL_ICONS[option]} />}
              title={t(`channels.type.${option}`)}
              subtitle={t(`channels.form.typeDetail.${option}`, {
                maxCount: LIMITS.emailChannelAddressCount,
              })}
              isSelected={option === type}
              onPress={() => {
                setValue('type', option);
                clearErrors();
              }}
            />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={control}
        name="target"
        label={t(hasSavedUrl ? 'channels.form.replacementLabel' : `channels.form.label.${type}`)}
        placeholder={t(`channels.form.placeholder.${type}`)}
        hint={t(`channels.form.hint.${type}`)}
        multiline={isEmail}
        inputMode={isEmail ? 'email' : 'url'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!isEmail && (
        <Notice
          icon="lock-outline"
          message={t(hasSavedUrl ? 'channels.form.keepNotice' : 'channels.form.secretNotice')}
        />
      )}
      <DiscardChangesGuard
        hasChanges={Boolean(formState.dirtyFields.target)}
        shouldClose={isDone}
      />
    </StackScreen>
  );
}
