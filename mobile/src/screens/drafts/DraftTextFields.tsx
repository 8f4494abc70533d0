import { LIMITS, type DraftText } from '@frostcall/contract';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/common/TextField';
import { sizes } from '../../theme/tokens';

interface DraftTextFieldsProps<Values extends DraftText> {
  control: Control<Values, unknown, Values>;
  hint: string;
  isEditable: boolean;
}

/** The title and message of any form whose values include a draft's text. */
export function DraftTextFields<Values extends DraftText>({
  control,
  hint,
  isEditable,
}: DraftTextFieldsProps<Values>): ReactElement {
  type FieldName = FieldPathByValue<Values, string | null | undefined>;
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={'title' as FieldName}
        label={t('drafts.titleLabel')}
        characterLimit={LIMITS.alertTitleLength}
        // The whole title stays visible, and Return still ends the input.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        readOnly={!isEditable}
        style={styles.title}
      />
      <FormTextField
        control={control}
        name={'body' as FieldName}
        label={t('drafts.messageLabel')}
        characterLimit={LIMITS.alertBodyLength}
        hint={hint}
        multiline
        readOnly={!isEditable}
      />
    </>
  );
}

const styles = StyleSheet.create({ title: { minHeight: sizes.control - 4 } });
