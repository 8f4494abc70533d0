import { expect, test } from 'vitest';
import { shiftNwsResponseToNow } from './shift-times';

const NOW = new Date('2027-01-11T12:00:00Z');

test('every time moves by the offset that brings the newest message to now', () => {
  const features = [
    { properties: { sent: '2021-11-25T10:00:00-05:00', ends: null } },
    { properties: { sent: '2021-11-25T12:00:00-05:00', ends: '2021-11-26T12:00:00-05:00' } },
  ];

  expect(shiftNwsResponseToNow({ features }, NOW)).toEqual([
    { properties: { sent: '2027-01-11T10:00:00.000Z', ends: null } },
    { properties: { sent: '2027-01-11T12:00:00.000Z', ends: '2027-01-12T12:00:00.000Z' } },
  ]);
});

test('a single Feature becomes a list of one', () => {
  const feature = { id: 'urn:1', properties: { effective: '2025-01-10T12:00:00Z' } };

  expect(shiftNwsResponseToNow(feature, NOW)).toEqual([
    { id: 'urn:1', properties: { effective: NOW.toISOString() } },
  ]);
});

test('a response with no features array is refused', () => {
  expect(() => shiftNwsResponseToNow({ '@graph': [] })).toThrow('features array');
});
