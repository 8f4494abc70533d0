import { newDraftSchema, ratedSeveritySchema, type NewDraft, type Site } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateDraftMutation } from '../../../api/drafts';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { Notice } from '../../../components/common/Notice';
import { OfflineActionNotice } from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorMessage } from '../../../i18n/error-message';
import type { ScreenProps } from '../../../navigation/types';
import { DraftTextFields } from '../DraftTextFields';
import { ChipGroup } from '../FieldGroup';
import { SitePicker } from './SitePicker';
import { getTemplate, isTemplateText, type Template } from './templates';
import { TemplateChips } from './TemplateChips';

interface NewMessageFormProps {
  sites: Site[];
  initialValues: Partial<NewDraft> | undefined;
}

export function NewMessageForm({ sites, initialValues }: NewMessageFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NewMessage'>['navigation']>();
  const isOnline = useIsOnline();
  const [createDraft, { data: createdDraft, error, isLoading }] = useCreateDraftMutation();
  const onlySite = sites.length === 1 ? sites[0] : undefined;
  const form = useSchemaForm(newDraftSchema, {
    defaultValues: {
      siteId: onlySite?.id ?? '',
      ...getTemplate('blank'),
      ...initialValues,
    },
  });
  const values = form.watch();
  const { errors, isSubmitted } = form.formState;
  const setValueOptions = { shouldValidate: isSubmitted };

  // This runs after the guard below has lifted.
  useEffect(() => {
    if (createdDraft) navigation.replace('DraftReview', { draftId: createdDraft.id });
  }, [createdDraft, navigation]);

  function applyTemplate({ title, body, severity }: Template): void {
    form.setValue('title', title, setValueOptions);
    form.setValue('body', body, setValueOptions);
    form.setValue('severity', severity);
  }

  return (
    <StackScreen
      footer={
        <>
          <OfflineActionNotice />
          {error && isOnline ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
          <Button
            label={t('drafts.newMessage.submit')}
            isLoading={isLoading}
            disabled={!isOnline || Boolean(createdDraft)}
            onPress={() => void form.handleSubmit(newDraft => createDraft(newDraft))()}
          />
        </>
      }
    >
      <SitePicker
        sites={sites}
        siteId={values.siteId}
        onChange={siteId => form.setValue('siteId', siteId, setValueOptions)}
        error={errors.siteId && t('drafts.newMessage.siteRequired')}
      />
      <TemplateChips text={values} onApply={applyTemplate} />
      <DraftTextFields
        control={form.control}
        isEditable={!isLoading}
        hint={t('drafts.newMessage.hint')}
      />
      <ChipGroup role="radiogroup" label={t('drafts.newMessage.severity')}>
        {ratedSeveritySchema.options.map(severity => (
          <Chip
            key={severity}
            label={t(`common.severity.${severity}`)}
            isSelected={severity === values.severity}
            onPress={() => form.setValue('severity', severity)}
          />
        ))}
      </ChipGroup>
      <DiscardChangesGuard hasChanges={!isTemplateText(values) && !createdDraft} />
    </StackScreen>
  );
}
