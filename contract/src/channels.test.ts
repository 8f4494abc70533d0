import { expect, test } from 'vitest';
import { findTargetProblem, splitAddresses } from './channels';

const createAddresses = (count: number) =>
  Array.from({ length: count }, (_, index) => `member${index}@lakeside.example`).join(',');

test.each([
  'amir@lakeside.example,june@lakeside.example',
  'amir@lakeside.example; june@lakeside.example;',
  '\r\namir@lakeside.example\r\n\r\njune@lakeside.example\r\n',
  'amir@lakeside.example\tjune@lakeside.example',
  'Amir@Lakeside.example, JUNE@lakeside.example, amir@lakeside.example',
  'Amir Khan <amir@lakeside.example>; "Lee, June" <june@lakeside.example>',
])('splitAddresses reads %j', text => {
  expect(splitAddresses(text)).toEqual(['amir@lakeside.example', 'june@lakeside.example']);
});

test('an email target holds 1 to 20 addresses', () => {
  expect(findTargetProblem('email', ' ; ')).toEqual({ code: 'no_address' });
  expect(findTargetProblem('email', createAddresses(20))).toBeUndefined();
  expect(findTargetProblem('email', createAddresses(21))).toEqual({ code: 'too_many_addresses' });
});

test('an invalid address is named', () => {
  expect(findTargetProblem('email', 'amir@lakeside.example, june@lakeside')).toEqual({
    code: 'invalid_address',
    address: 'june@lakeside',
  });
});

test.each([
  '',
  'http://hooks.slack.example/services/T1',
  'hooks.slack.example/services/T1',
  'https://hooks.slack.example/services/T1\n/B2',
  'https://hooks.slack.example/…/x9Qe',
])('%j is not a webhook URL', target => {
  expect(findTargetProblem('slack', target)).toEqual({ code: 'invalid_url' });
});
