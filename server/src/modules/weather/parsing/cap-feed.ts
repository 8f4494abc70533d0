import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const REPEATED_ELEMENTS = new Set([
  'alert',
  'info',
  'eventCode',
  'parameter',
  'area',
  'polygon',
  'circle',
  'geocode',
]);

const parser = new XMLParser({
  removeNSPrefix: true,
  // Keeps the leading zero of a SAME code.
  parseTagValue: false,
  // Decodes numeric character references such as `&#13;`.
  htmlEntities: true,
  isArray: elementName => REPEATED_ELEMENTS.has(elementName),
});

const alertListSchema = z.object({ alert: z.array(z.unknown()) });
const documentSchema = z.union([
  z.object({ alerts: z.literal('') }).transform(() => []),
  z.object({ alerts: alertListSchema }).transform(({ alerts }) => alerts.alert),
  alertListSchema.transform(({ alert }) => alert),
]);

/** Returns the unvalidated `alert` elements of a feed or a single CAP document. Throws for any other text. */
export function parseCapFeed(xml: string): unknown[] {
  // CAP has no DTD, and refusing one rules out entity expansion.
  if (/<!DOCTYPE/i.test(xml.replace(/<!\[CDATA\[[^]*?(\]\]>|$)/g, ''))) {
    throw new Error('Expected no DOCTYPE in the IPAWS response');
  }
  const result = documentSchema.safeParse(parser.parse(xml, true));
  if (!result.success) throw new Error('Expected the root element alerts in the IPAWS response');
  return result.data;
}
