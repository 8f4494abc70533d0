import type { EmailContent } from '../../../infrastructure/mail/render-email';
import type { HelpEmail } from './jobs';
import type { HelpRequestDetail } from './select-help-requests';

export type HelpTopic = HelpEmail['topic'];

/** An outbox can deliver `need_help` and a later `safe` before the first notification is sent. */
function describeTopic({ status, handledBy }: HelpRequestDetail, topic: HelpTopic): string {
  if (topic === 'member_safe') return 'is safe now';
  if (topic === 'repeated') return 'still needs help';
  return status === 'resolved' && !handledBy ? 'asked for help and is safe now' : 'needs help';
}

export function buildHelpPushText(
  request: HelpRequestDetail,
  topic: HelpTopic,
): { title: string; body: string } {
  const detail = topic === 'member_safe' ? 'Their help request is resolved.' : request.note;
  return {
    title: `${request.displayName} ${describeTopic(request, topic)}`,
    body: `${request.siteName} · ${detail ?? request.alertTitle}`,
  };
}

export function buildHelpEmail(request: HelpRequestDetail, topic: HelpTopic): EmailContent {
  const { title } = buildHelpPushText(request, topic);
  const content = {
    subject: `${title} (${request.siteName})`,
    heading: title,
    subheading: `${request.siteName} · ${request.alertTitle}`,
  };
  if (topic === 'member_safe') {
    const text = 'They checked in as "I\'m safe", so their help request is resolved.';
    return { ...content, sections: [{ text }] };
  }
  const nextStep =
    'Open Frostcall and tap "I\'m on it" on the Alerts tab. Until a safety lead does, this message repeats every 5 minutes for an hour.';
  const sections = [
    { label: 'Note', text: request.note },
    { label: 'Phone', text: request.phone },
    { text: request.status === 'open' ? nextStep : null },
  ];
  return {
    ...content,
    badge: { label: 'Help request', color: '#B91C1C', background: '#FEE2E2' },
    sections: sections.flatMap(({ label, text }) => (text ? { label, text } : [])),
  };
}
