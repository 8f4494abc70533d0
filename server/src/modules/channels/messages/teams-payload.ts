import { EMERGENCY_NOTICE } from '../../../infrastructure/mail/render-email';
import type { ChannelMessage, MessageTone } from './message';

/** Adaptive Cards offer named container styles only. */
const CONTAINER_STYLES: Record<MessageTone, string> = {
  Unknown: 'emphasis',
  Minor: 'accent',
  Moderate: 'warning',
  Severe: 'warning',
  Extreme: 'attention',
  all_clear: 'good',
  test: 'accent',
};

const CAPTION = { size: 'Small', isSubtle: true };
const ZERO_WIDTH_SPACE = '\u200b';

/** A `TextRun` renders no Markdown. It does expand `{{DATE()}}`, so double braces are separated. */
function buildTextBlock(text: string, textStyle: object = {}, blockStyle: object = {}): object {
  const literalText = text.replace(/\{(?=\{)/g, `{${ZERO_WIDTH_SPACE}`);
  return {
    type: 'RichTextBlock',
    inlines: [{ type: 'TextRun', text: literalText, ...textStyle }],
    ...blockStyle,
  };
}

export function buildTeamsPayload(message: ChannelMessage): object {
  const { tone, label, title, siteName, timeText, sections, attribution } = message;
  const body = [
    {
      type: 'Container',
      style: CONTAINER_STYLES[tone],
      bleed: true,
      items: [
        buildTextBlock(label, { size: 'Small', weight: 'Bolder' }),
        buildTextBlock(title, { size: 'Large', weight: 'Bolder' }, { spacing: 'Small' }),
        buildTextBlock(siteName, { weight: 'Bolder' }, { spacing: 'Small' }),
        buildTextBlock(timeText, { isSubtle: true }, { spacing: 'None' }),
      ],
    },
    ...sections.flatMap(section =>
      section.label
        ? [
            buildTextBlock(section.label, { ...CAPTION, weight: 'Bolder' }, { spacing: 'Medium' }),
            buildTextBlock(section.text, {}, { spacing: 'None' }),
          ]
        : [buildTextBlock(section.text, {}, { spacing: 'Medium' })],
    ),
    buildTextBlock(attribution, CAPTION, { separator: true, spacing: 'Medium' }),
    buildTextBlock(EMERGENCY_NOTICE, CAPTION, { spacing: 'Small' }),
  ];
  return {
    type: 'message',
    attachments: [
      {
        contentType: 'application/vnd.microsoft.card.adaptive',
        content: { type: 'AdaptiveCard', version: '1.2', msteams: { width: 'Full' }, body },
      },
    ],
  };
}
