import {
  weatherRuleInputSchema,
  type WeatherRule,
  type WeatherRuleInput,
} from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateWeatherRuleMutation } from '../../../api/sites';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { FieldError } from '../../../components/common/FieldError';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { StackScreen } from '../../../components/common/StackScreen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/Toast';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/types';
import { SubmitAction } from '../SubmitAction';
import { EventTypeGroups } from './EventTypeGroups';
import { MinSeverityField } from './MinSeverityField';
import { SiteGate } from './SiteGate';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function RuleForm({ siteName, rule }: { siteName: string; rule: WeatherRule }): ReactElement {
  const { t } = useTranslation();
  const [updateRule, updateState] = useUpdateWeatherRuleMutation();
  const form = useSchemaForm(weatherRuleInputSchema, {
    defaultValues: {
      eventTypes: [...rule.eventTypes].sort(),
      minSeverity: rule.minSeverity,
      autoDraft: rule.autoDraft,
    },
  });
  const { eventTypes, minSeverity, autoDraft } = form.watch();

  async function submitRule(body: WeatherRuleInput): Promise<void> {
    const { error } = await updateRule({ id: rule.siteId, body });
    if (!error) showToast('success', t('sites.rule.saved'));
  }

  return (
    <StackScreen
      footer={
        <>
          <FieldError message={form.formState.errors.eventTypes && t('sites.rule.noEventsError')} />
          <SubmitAction
            label={t('sites.rule.save')}
            error={updateState.error}
            isLoading={updateState.isLoading}
            onPress={() => void form.handleSubmit(submitRule)()}
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="heading">
          {siteName}
        </Text>
        <Text variant="secondary" color="secondary">
          {t('sites.rule.introduction')}
        </Text>
      </View>
      <ListGroup>
        <SwitchRow
          icon="file-document-edit-outline"
          title={t('sites.rule.autoDraft')}
          subtitle={t('sites.rule.autoDraftHint')}
          isOn={autoDraft}
          onChange={isOn => form.setValue('autoDraft', isOn, CHANGE_OPTIONS)}
        />
      </ListGroup>
      {!autoDraft && (
        <Notice tone="warning" icon="pause" message={t('sites.rule.autoDraftOffNotice')} />
      )}
      <MinSeverityField
        minSeverity={minSeverity}
        eventTypes={eventTypes}
        onChange={severity => form.setValue('minSeverity', severity, CHANGE_OPTIONS)}
      />
      <EventTypeGroups
        eventTypes={eventTypes}
        minSeverity={minSeverity}
        onChange={names => form.setValue('eventTypes', names, CHANGE_OPTIONS)}
      />
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        shouldClose={updateState.isSuccess}
      />
    </StackScreen>
  );
}

export function RuleEditScreen({ route }: ScreenProps<'RuleEdit'>): ReactElement {
  return (
    <SiteGate siteId={route.params.siteId}>
      {({ name, rule }) => rule && <RuleForm siteName={name} rule={rule} />}
    </SiteGate>
  );
}
