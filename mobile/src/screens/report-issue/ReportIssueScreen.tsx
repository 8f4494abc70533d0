import { issueCategorySchema, issueReportFormSchema, LIMITS } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { APP_VERSION } from '../../app-version';
import { Button } from '../../components/common/Button';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { ListGroup } from '../../components/common/ListGroup';
import { OptionRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/StackScreen';
import { FormTextField } from '../../components/common/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOutboxItems } from '../../store/outbox-selectors';
import { itemRemoved } from '../../store/outbox-slice';
import { submitIssueReport } from '../../store/outbox-thunks';
import { ReportConfirmation } from './ReportConfirmation';

export function ReportIssueScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useSchemaForm(issueReportFormSchema, {
    defaultValues: { category: 'other', description: '' },
  });
  const { field: categoryField } = useController({ control, name: 'category' });
  const [reportId, setReportId] = useState<string>();
  const item = useAppSelector(selectOutboxItems).find(({ id }) => id === reportId);
  const hasDescription = Boolean(formState.dirtyFields.description);

  const submitForm = handleSubmit(form => {
    // A rejected report returns to this form, and the new one takes its place.
    if (item) dispatch(itemRemoved(item.id));
    setReportId(dispatch(submitIssueReport(form)));
  });

  if (reportId && !item?.rejectionCode) return <ReportConfirmation item={item} />;

  return (
    <StackScreen
      footer={
        <>
          {item?.rejectionCode && (
            <Notice
              tone="danger"
              title={t('issueReport.rejectedTitle')}
              message={t(`errors.${item.rejectionCode}`)}
            />
          )}
          <Button
            label={t('issueReport.submit')}
            isLoading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Notice message={t('issueReport.intro')} />
      <FormTextField
        control={control}
        name="description"
        label={t('issueReport.description')}
        placeholder={t('issueReport.descriptionPlaceholder')}
        hint={t('issueReport.appVersion', { version: APP_VERSION })}
        characterLimit={LIMITS.issueDescriptionLength}
        multiline
        style={styles.description}
      />
      <ListGroup title={t('issueReport.category')}>
        {issueCategorySchema.options.map(category => (
          <OptionRow
            key={category}
            role="radio"
            title={t(`issueReport.categories.${category}`)}
            isSelected={category === categoryField.value}
            onPress={() => categoryField.onChange(category)}
          />
        ))}
      </ListGroup>
      <DiscardChangesGuard hasChanges={hasDescription} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 140, maxHeight: 200 } });
