import { expect, test } from 'vitest';
import { hasNonPublicHost, isPublicAddress } from './public-address';

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.1.1',
  '172.16.0.1',
  '192.0.2.1',
  '192.168.1.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::ffff:10.1.2.3',
  '64:ff9b::a01:203',
  '2001:db8::1',
  '2002:a01:203::1',
  'fc00::1',
  'fe80::1',
  'ff02::1',
])('%s is not public', address => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['93.184.215.14', '172.32.0.1', '::ffff:93.184.215.14', '2606:2800:21f::1'])(
  '%s is public',
  address => {
    expect(isPublicAddress(address)).toBe(true);
  },
);

test.each([
  'https://127.1/hook',
  'https://2130706433/hook',
  'https://0x7f000001/hook',
  'https://[::ffff:127.0.0.1]/hook',
  'https://hooks.slack.example@10.1.2.3/hook',
  'https://LOCALHOST./hook',
  'https://chat.localhost/hook',
])('the host of %s is not public', url => {
  expect(hasNonPublicHost(url)).toBe(true);
});

test('any other host name is left to the lookup at connection time', () => {
  expect(hasNonPublicHost('https://localhost.slack.example/hook')).toBe(false);
});
