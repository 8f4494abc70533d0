import type { DraftText, NewDraft, RatedSeverity } from '@frostcall/contract';
import { t } from 'i18next';
import { isSameText } from '../is-same-text';

export const TEMPLATE_NAMES = ['blank', 'siteClosed', 'lateStart', 'allClear'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];
export type Template = Omit<NewDraft, 'siteId'>;

const TEMPLATE_SEVERITIES: Record<TemplateName, RatedSeverity> = {
  blank: 'Moderate',
  siteClosed: 'Severe',
  lateStart: 'Moderate',
  allClear: 'Minor',
};

export function getTemplate(name: TemplateName): Template {
  return {
    title: t(`drafts.newMessage.template.${name}.title`),
    body: t(`drafts.newMessage.template.${name}.body`),
    severity: TEMPLATE_SEVERITIES[name],
  };
}

/** True when `text` holds nothing that the lead typed. */
export function isTemplateText(text: DraftText): boolean {
  return TEMPLATE_NAMES.some(name => isSameText(getTemplate(name), text));
}
