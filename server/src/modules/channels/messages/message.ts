import {
  parseTextSections,
  type SentAlert,
  type Severity,
  type TextSection,
} from '@frostcall/contract';

export type MessageTone = Severity | 'all_clear' | 'test';

/** What every channel shows. All values are plain text, which each format must keep as text. */
export interface ChannelMessage {
  tone: MessageTone;
  /** The severity, or the kind of a message that has none. */
  label: string;
  title: string;
  siteName: string;
  timeText: string;
  sections: TextSection[];
  attribution: string;
}

/** Slack allows 50 blocks in a message, and Teams 28 KB. */
const MAX_SECTION_COUNT = 15;

function formatSiteTime(time: string | Date, timeZone: string | null): string {
  return new Date(time).toLocaleString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone: timeZone ?? 'UTC',
  });
}

function getTimeText({ kind, sourceEvent, sentAt, siteTimeZone }: SentAlert): string {
  if (!sourceEvent || kind === 'all_clear') return `Sent ${formatSiteTime(sentAt, siteTimeZone)}`;
  const { startsAt, endsAt } = sourceEvent;
  return `From ${formatSiteTime(startsAt, siteTimeZone)}\nuntil ${formatSiteTime(endsAt, siteTimeZone)}`;
}

export function getSeverityLabel(severity: Severity): string {
  return severity === 'Unknown' ? 'Unrated' : severity;
}

function getLabel({ kind, severity }: SentAlert): string {
  if (kind === 'all_clear') return 'All clear';
  const severityLabel = getSeverityLabel(severity);
  return kind === 'update' ? `${severityLabel} · Update` : severityLabel;
}

export function buildAlertMessage(alert: SentAlert): ChannelMessage {
  const sections = parseTextSections(alert.body);
  return {
    tone: alert.kind === 'all_clear' ? 'all_clear' : alert.severity,
    label: getLabel(alert),
    title: alert.title,
    siteName: alert.siteName,
    timeText: getTimeText(alert),
    sections: sections.length > MAX_SECTION_COUNT ? [{ text: alert.body }] : sections,
    attribution: alert.attribution,
  };
}

export function buildTestMessage(
  site: { name: string; timeZone: string | null },
  now: Date,
): ChannelMessage {
  return {
    tone: 'test',
    label: 'Test',
    title: 'This is a test from Frostcall',
    siteName: site.name,
    timeText: `Sent ${formatSiteTime(now, site.timeZone)}`,
    sections: [
      { text: "This is not a weather alert, and you don't need to do anything." },
      { text: 'Winter weather alerts that your safety team approves will arrive here.' },
    ],
    attribution: 'Sent by your safety team to check that this channel works.',
  };
}
