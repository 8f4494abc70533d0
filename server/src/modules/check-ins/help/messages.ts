import type { SentAlert } from '@frostcall/contract';
import type { EmailContent } from '../../../infrastructure/mail/render-email';
import type { HelpEmail } from './jobs';
import type { HelpRequestDetail } from './select-help-requests';

export type HelpTopic = HelpEmail['topic'];

const HELP_BADGE = { label: 'Help request', color: '#B91C1C', background: '#FEE2E2' };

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
    badge: HELP_BADGE,
    sections: sections.flatMap(({ label, text }) => (text ? { label, text } : [])),
  };
}

const CLOSURE_TITLE = 'Someone who asked for help deleted their account';

export function buildClosurePushText({ siteName }: SentAlert): { title: string; body: string } {
  return { title: CLOSURE_TITLE, body: `${siteName} · They may still need help.` };
}

export function buildClosureEmail({ siteName, title }: SentAlert): EmailContent {
  return {
    subject: `${CLOSURE_TITLE} (${siteName})`,
    badge: HELP_BADGE,
    heading: CLOSURE_TITLE,
    subheading: `${siteName} · ${title}`,
    sections: [
      {
        text: "Their request wasn't resolved, so they may still need help. It no longer shows in Frostcall, because their name, phone number and note were deleted with their account.",
      },
      {
        text: 'If you got an earlier email about this request, it says who they are. Reach them another way, and in an emergency call 911.',
      },
    ],
  };
}
