import { buildNwsFeature } from '@frostcall/dev/fakes/weather/nws-features';
import { expect, test } from 'vitest';
import { normalizeText } from './normalize-text';
import { getFeatureId, parseNwsFeature } from './nws-feature';

function parseWithProperties(properties: object, geometry: unknown = null) {
  const feature = buildNwsFeature();
  return parseNwsFeature(
    { ...feature, geometry, properties: { ...feature.properties, ...properties } },
    new Date(),
  );
}

test.each([
  [{ id: 'https://api.weather.gov/alerts/urn:oid:1', properties: { id: 'urn:oid:1' } }],
  [{ id: 'https://api.weather.gov/alerts/urn:oid:1', properties: {} }],
  [{ id: 'urn:oid:1', properties: {} }],
])('%j has the id urn:oid:1', feature => {
  expect(getFeatureId(feature)).toBe('urn:oid:1');
});

test('a VTEC test product is ignored', () => {
  const VTEC = ['/T.NEW.KBUF.WS.W.0001.270110T1200Z-270111T0000Z/'];

  expect(parseWithProperties({ parameters: { VTEC } })).toBeNull();
});

test('a Cancel without VTEC is a cancellation', () => {
  expect(parseWithProperties({ parameters: {}, messageType: 'Cancel' })).toMatchObject({
    action: 'cancel',
  });
});

test('an unexpected severity is Unknown', () => {
  expect(parseWithProperties({ severity: null })).toMatchObject({ severity: 'Unknown' });
});

test('an unusable polygon leaves the zone codes', () => {
  expect(parseWithProperties({}, { type: 'Polygon', coordinates: [[[1, 2]]] })).toMatchObject({
    areaPolygon: null,
    zoneCodes: ['NYZ010'],
  });
});

test('a GeometryCollection becomes a MultiPolygon', () => {
  const polygon = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 0],
      ],
    ],
  };

  const message = parseWithProperties(
    {},
    { type: 'GeometryCollection', geometries: [polygon, polygon] },
  );

  expect(message?.areaPolygon).toEqual({
    type: 'MultiPolygon',
    coordinates: [polygon.coordinates, polygon.coordinates],
  });
});

test.each([
  ['no event', { event: null }],
  ['no end', { ends: null, expires: null }],
  ['an invalid time', { expires: 'tomorrow' }],
])('a feature with %s is malformed', (_name, properties) => {
  expect(() => parseWithProperties(properties)).toThrow();
});

test.each([
  ['AVWBYZ\n\nThe danger is\nHIGH.', 'The danger is HIGH.'],
  [
    '* WHAT...Snow.\r\n* ADDITIONAL DETAILS... More\r\nsnow.',
    'WHAT: Snow.\n\nADDITIONAL DETAILS: More snow.',
  ],
  ['...SNOW RETURNS\nTONIGHT...\n\n* Until 9 PM.', 'SNOW RETURNS TONIGHT.\n\nUntil 9 PM.'],
  ['HAZARD...Whiteout.\n\n&&\n\n$$', 'HAZARD: Whiteout.'],
  ['Snow\0 squall.', 'Snow squall.'],
  ['* PRECAUTIONARY / PREPAREDNESS ACTIONS...Avoid slopes.', 'PREPAREDNESS ACTIONS: Avoid slopes.'],
  [' \n', null],
])('%j is stored as %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
