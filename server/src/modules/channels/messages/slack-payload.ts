import { EMERGENCY_NOTICE } from '../../../infrastructure/mail/render-email';
import type { ChannelMessage, MessageTone } from './message';

const TONE_SYMBOLS: Record<MessageTone, string> = {
  Unknown: '⚪',
  Minor: '🔵',
  Moderate: '🟡',
  Severe: '🟠',
  Extreme: '🟣',
  all_clear: '✅',
  test: '🧪',
};

/** Slack reads no mention, link or formatting in a `plain_text` object. */
function toPlainText(text: string): object {
  return { type: 'plain_text', text, emoji: false };
}

function buildContextBlock(text: string): object {
  return { type: 'context', elements: [toPlainText(text)] };
}

function escapeControlCharacters(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function buildSlackPayload(message: ChannelMessage): object {
  const { tone, label, title, siteName, timeText, sections, attribution } = message;
  return {
    text: escapeControlCharacters(`${label}: ${title} · ${siteName}`),
    mrkdwn: false,
    blocks: [
      { type: 'header', text: toPlainText(title) },
      { type: 'section', text: toPlainText(`${TONE_SYMBOLS[tone]} ${label}  ·  ${siteName}`) },
      buildContextBlock(timeText),
      { type: 'divider' },
      ...sections.flatMap(section => [
        ...(section.label ? [buildContextBlock(section.label)] : []),
        { type: 'section', text: toPlainText(section.text) },
      ]),
      { type: 'divider' },
      buildContextBlock(attribution),
      buildContextBlock(EMERGENCY_NOTICE),
    ],
  };
}
