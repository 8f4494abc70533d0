import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { capAreaSchema, getNamedValues, namedValuesSchema, parseCapAreas } from './cap-area';
import { feedIdSchema, feedSeveritySchema, feedTimeSchema, type FeedMessage } from './feed-message';
import { normalizeLine, normalizeText } from './normalize-text';

const NWS_SENDER = 'w-nws.webmaster@noaa.gov';
/** `expires` is optional in CAP. */
const DEFAULT_DURATION_HOURS = 24;
/** Senders also issue tests with status Actual and a real event code. */
const TEST_PHRASE = /\bthis is (only |just )?a test\b/i;

/** `event` is free text, so the SAME event code names the event. Test codes are absent on purpose. */
const EVENTS_BY_SAME_CODE = new Map([
  ['LAE', 'Local Area Emergency'],
  ['CEM', 'Civil Emergency Message'],
  ['CDW', 'Civil Danger Warning'],
  ['SPW', 'Shelter in Place Warning'],
  ['AVW', 'Avalanche Warning'],
  ['AVA', 'Avalanche Watch'],
]);

const optionalTimeSchema = z.union([feedTimeSchema, z.literal('').transform(() => null)]).nullish();

const infoSchema = z.object({
  language: z.string().default('en-US'),
  eventCode: namedValuesSchema,
  severity: feedSeveritySchema,
  senderName: z.string().optional(),
  headline: z.string().optional(),
  description: z.string().optional(),
  instruction: z.string().optional(),
  effective: optionalTimeSchema,
  onset: optionalTimeSchema,
  expires: optionalTimeSchema,
  parameter: namedValuesSchema,
  area: z.array(capAreaSchema).default([]),
});
type CapInfo = z.infer<typeof infoSchema>;

const alertSchema = z.object({
  identifier: feedIdSchema,
  sender: z.string(),
  sent: feedTimeSchema,
  status: z.string(),
  msgType: z.string(),
  scope: z.string().default('Public'),
  references: z.string().default(''),
  info: z.array(infoSchema).default([]),
});

/** A Cancel can have no `info`. The messages that it references supply its event and area. */
export interface CapCancellation extends Pick<
  FeedMessage,
  'id' | 'referencedIds' | 'issuedAt' | 'description'
> {
  action: 'cancel';
}
export type CapMessage = (FeedMessage & { action: 'issue' }) | CapCancellation;

/** Returns the ids in `sender,id,sent` triples, oldest first. */
function parseReferences(references: string): string[] {
  return references
    .split(/\s+/)
    .map(triple => triple.split(','))
    .sort((first, second) => Date.parse(first[2] ?? '') - Date.parse(second[2] ?? ''))
    .flatMap(([, id]) => feedIdSchema.safeParse(id).data ?? []);
}

function getDescription(info: CapInfo): string | null {
  const candidates = [
    info.description,
    ...getNamedValues(info.parameter, 'CMAMlongtext'),
    ...getNamedValues(info.parameter, 'CMAMtext'),
  ];
  return candidates.map(normalizeText).find(Boolean) ?? null;
}

/** Returns null for a test, a copy of an NWS alert or an event that no rule offers. Throws if malformed. */
export function parseCapAlert(element: unknown): CapMessage | null {
  const { identifier: id, sent: issuedAt, ...alert } = alertSchema.parse(element);
  const isNwsCopy = alert.sender === NWS_SENDER;
  if (isNwsCopy || alert.status !== 'Actual' || alert.scope !== 'Public') return null;

  const referencedIds = parseReferences(alert.references);
  const info = alert.info.find(({ language }) => /^en\b/i.test(language)) ?? alert.info[0];
  const description = info ? getDescription(info) : null;
  if (alert.msgType === 'Cancel') {
    return { action: 'cancel', id, referencedIds, issuedAt, description };
  }
  if (!['Alert', 'Update'].includes(alert.msgType)) return null;
  if (!info) throw new Error(`Expected an info element for msgType ${alert.msgType}`);

  const event = EVENTS_BY_SAME_CODE.get(getNamedValues(info.eventCode, 'SAME')[0] ?? '');
  const headline = normalizeLine(info.headline);
  if (!event || TEST_PHRASE.test([headline, description].join(' '))) return null;

  const effective = info.effective ?? issuedAt;
  const expires = info.expires ?? addHours(effective, DEFAULT_DURATION_HOURS);
  return {
    action: 'issue',
    id,
    source: 'ipaws',
    hazardKey: `IPAWS:${referencedIds[0] ?? id}`,
    referencedIds,
    event,
    severity: info.severity,
    senderName: normalizeLine(info.senderName),
    headline,
    description,
    instruction: normalizeText(info.instruction),
    // A sender can give each area its own `info` block.
    ...parseCapAreas(
      alert.info.filter(({ language }) => language === info.language).flatMap(({ area }) => area),
    ),
    issuedAt,
    effective,
    expires,
    startsAt: info.onset ?? effective,
    endsAt: expires,
    hasStatedEnd: Boolean(info.expires),
  };
}
