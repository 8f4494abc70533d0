import {
  buildCapAlert,
  buildCapFeed,
  type CapAlertValues,
} from '@frostcall/dev/fakes/weather/cap-alerts';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCapAlert } from './cap-alert';
import { parseCapFeed } from './cap-feed';
import type { FeedMessage } from './feed-message';

const OPTIONS = { seed: 20270111, numRuns: 300 };

function parseAlertXml(xml: string) {
  return parseCapAlert(parseCapFeed(buildCapFeed([xml]))[0]) as FeedMessage | null;
}
const parseAlert = (values: CapAlertValues) => parseAlertXml(buildCapAlert(values));

test('an empty feed has no alerts', () => {
  expect(parseCapFeed(buildCapFeed([]))).toEqual([]);
});

test.each(['', '<html><body>Maintenance</body></html>', '{"error":1}'])(
  '%j is not a feed',
  text => {
    expect(() => parseCapFeed(text)).toThrow();
  },
);

test('the SAME event code names the event, and SAME areas become county codes', () => {
  expect(
    parseAlert({ sameEventCode: 'CEM', sameCodes: ['024031', '136029', '036000', '075000'] }),
  ).toMatchObject({
    event: 'Civil Emergency Message',
    zoneCodes: ['MDC031', 'NYC029', 'NYC000'],
  });
});

test.each<[string, CapAlertValues]>([
  ['status Test', { status: 'Test' }],
  ['a test code with status Actual', { sameEventCode: 'RMT' }],
  ['a test under a real code', { description: 'THIS IS A TEST of the county alert system.' }],
  ['a copy of an NWS alert', { sender: 'w-nws.webmaster@noaa.gov', sameEventCode: 'AVW' }],
])('%s is ignored', (_name, values) => {
  expect(parseAlert(values)).toBeNull();
});

test('"this is not a test" is an alert', () => {
  expect(parseAlert({ description: 'This is not a test.' })).not.toBeNull();
});

test('the English info block is used', () => {
  const spanishInfo =
    '<info><language>es-US</language><headline>Prohibido viajar</headline></info>';

  const message = parseAlertXml(
    buildCapAlert({ headline: 'Travel ban' }).replace('<info>', `${spanishInfo}<info>`),
  );

  expect(message?.headline).toBe('Travel ban');
});

test('the text can come from the CMAM parameters', () => {
  const parameters = { CMAMtext: 'Short.', CMAMlongtext: 'The long text.' };

  expect(parseAlert({ description: '', parameters })?.description).toBe('The long text.');
});

test('a circle has its radius in km', () => {
  const area = parseAlert({ circles: ['43,-79 10'] })!.areaPolygon!;

  expect([43.08, 43.1].map(lat => booleanPointInPolygon([-79, lat], area))).toEqual([true, false]);
});

test('a circle of radius 0 leaves the SAME codes', () => {
  expect(parseAlert({ circles: ['43,-79 0'] })).toMatchObject({
    areaPolygon: null,
    zoneCodes: ['NYC029'],
  });
});

test('a document that declares entities is refused', () => {
  const xml = `<!DOCTYPE alerts [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]><alerts><alert>&b;</alert></alerts>`;

  expect(() => parseCapFeed(xml)).toThrow('DOCTYPE');
});

test('a feed can hold thousands of character references', () => {
  const xml = buildCapAlert({ description: 'TEXT' }).replace(
    'TEXT',
    'a&amp;b&#13;\n'.repeat(20_000),
  );

  expect(parseAlertXml(xml)?.description).toBe('a&b '.repeat(20_000).trim());
});

test('any text survives as named entities, numeric references or CDATA', () => {
  const tokens = fc.constantFrom(
    '&',
    '<',
    '>',
    '"',
    "'",
    '&amp;',
    '&#38;',
    '&nbsp;',
    '<b>',
    '</info>',
    'é',
    '❄',
    '🌨',
    '007',
    'a b',
  );
  const encodeNumerically = (text: string, prefix: string, radix: number) =>
    [...text].map(character => `&#${prefix}${character.codePointAt(0)!.toString(radix)};`).join('');

  fc.assert(
    fc.property(fc.array(tokens, { minLength: 1 }), parts => {
      const text = parts.join('');
      const template = buildCapAlert({ headline: 'TEXT' });
      const documents = [
        buildCapAlert({ headline: text }),
        ...[
          encodeNumerically(text, '', 10),
          encodeNumerically(text, 'x', 16),
          `<![CDATA[${text}]]>`,
        ].map(content => template.replace('TEXT', () => content)),
      ];

      expect(documents.map(xml => parseAlertXml(xml)?.headline)).toEqual(documents.map(() => text));
    }),
    OPTIONS,
  );
});

test('any polygons are read as lat,lon and closed', () => {
  const pair = fc
    .tuple(fc.integer({ min: 1800, max: 7100 }), fc.integer({ min: -17000, max: -6500 }))
    .map(([lat, lon]) => [lat / 100, lon / 100]);
  const ring = fc.uniqueArray(pair, { minLength: 3, selector: String });

  fc.assert(
    fc.property(fc.array(ring, { minLength: 2, maxLength: 4 }), rings => {
      const message = parseAlert({ polygons: rings.map(pairs => pairs.join(' ')) });

      expect(message?.areaPolygon?.coordinates).toEqual(
        rings.map(pairs => [[...pairs, pairs[0]!].map(position => position.toReversed())]),
      );
    }),
    OPTIONS,
  );
});

test('any text in place of a shape leaves the alert usable', () => {
  const shape = fc.string({ unit: fc.constantFrom(...'0123456789,.- e') });

  fc.assert(
    fc.property(shape, shape, (polygon, circle) => {
      expect(parseAlert({ polygons: [polygon], circles: [circle] })?.zoneCodes).toEqual(['NYC029']);
    }),
    OPTIONS,
  );
});

test('a feed that is cut off anywhere is refused', () => {
  const xml = buildCapFeed([buildCapAlert(), buildCapAlert()]);

  fc.assert(
    fc.property(fc.nat(xml.length - 1), length => {
      expect(() => parseCapFeed(xml.slice(0, length))).toThrow();
    }),
    OPTIONS,
  );
});
