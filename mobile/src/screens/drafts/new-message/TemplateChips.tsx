import type { DraftText } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet';
import { FieldGroup } from '../FieldGroup';
import {
  getTemplate,
  isTemplateText,
  TEMPLATE_NAMES,
  type Template,
  type TemplateName,
} from './templates';

interface TemplateChipsProps {
  text: DraftText;
  onApply: (template: Template) => void;
}

/** Asks before a template replaces typed text. */
export function TemplateChips({ text, onApply }: TemplateChipsProps): ReactElement {
  const { t } = useTranslation();
  const [appliedName, setAppliedName] = useState<TemplateName>('blank');
  const [requestedName, setRequestedName] = useState<TemplateName | null>(null);

  function applyTemplate(name: TemplateName): void {
    setRequestedName(null);
    setAppliedName(name);
    onApply(getTemplate(name));
  }

  return (
    <>
      <FieldGroup label={t('drafts.newMessage.startFrom')}>
        <ChipRow>
          {TEMPLATE_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`drafts.newMessage.template.${name}.label`)}
              isSelected={name === appliedName}
              onPress={() => (isTemplateText(text) ? applyTemplate(name) : setRequestedName(name))}
            />
          ))}
        </ChipRow>
      </FieldGroup>
      <ConfirmSheet
        isVisible={requestedName !== null}
        title={t('drafts.newMessage.replace.title')}
        message={t('drafts.newMessage.replace.message')}
        confirmLabel={t('drafts.newMessage.replace.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        isDestructive
        onConfirm={() => requestedName && applyTemplate(requestedName)}
        onClose={() => setRequestedName(null)}
      />
    </>
  );
}
