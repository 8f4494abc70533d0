import type { EmailContent } from '../../../infrastructure/mail/render-email';
import type { ChannelMessage, MessageTone } from './message';

/** The app's light theme. */
const BADGE_COLORS: Record<MessageTone, { color: string; background: string }> = {
  Unknown: { color: '#475569', background: '#e2e8f0' },
  Minor: { color: '#0369a1', background: '#e0f2fe' },
  Moderate: { color: '#854d0e', background: '#fef3c7' },
  Severe: { color: '#c2410c', background: '#ffedd5' },
  Extreme: { color: '#a21caf', background: '#fae8ff' },
  all_clear: { color: '#047857', background: '#d1fae5' },
  test: { color: '#1d4ed8', background: '#dbeafe' },
};

export function buildEmailContent(message: ChannelMessage): EmailContent {
  return {
    subject: `${message.title} · ${message.siteName}`,
    badge: { label: message.label, ...BADGE_COLORS[message.tone] },
    heading: message.title,
    subheading: `${message.siteName}\n${message.timeText}`,
    sections: message.sections,
    footnote: message.attribution,
  };
}
