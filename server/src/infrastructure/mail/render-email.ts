import type { TextSection } from '@frostcall/contract';
import { renderTemplate } from '../templates';

export const EMERGENCY_NOTICE =
  'Not an emergency service. Alerts may be delayed or fail. In an emergency, call 911.';

/** Plain text only: every value is escaped in the HTML part. */
export interface EmailContent {
  subject: string;
  badge?: { label: string; color: string; background: string };
  heading: string;
  subheading?: string;
  sections: TextSection[];
  action?: { label: string; url: string };
  footnote?: string;
}

export function renderEmail(content: EmailContent): {
  subject: string;
  text: string;
  html: string;
} {
  const { subject, badge, heading, subheading, sections, action, footnote } = content;
  const paragraphs = [
    badge ? `[${badge.label}] ${heading}` : heading,
    subheading,
    ...sections.map(({ label, text }) => (label ? `${label}: ${text}` : text)),
    action && `${action.label}: ${action.url}`,
    footnote,
    EMERGENCY_NOTICE,
  ];
  return {
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderTemplate('email', { ...content, emergencyNotice: EMERGENCY_NOTICE }),
  };
}
