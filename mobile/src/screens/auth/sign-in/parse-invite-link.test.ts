import { parseInviteLink } from './parse-invite-link';

test.each([
  'https://frostcall.example/invite/a-B_9',
  '  https://frostcall.example/invite/a-B_9\n',
  'Accept invite: <https://frostcall.example/invite/a-B_9>.',
  'https://frostcall.example/invite/a-B_9?utm_source=mail',
  'frostcall://invite/a-B_9',
  'https://scanner.example/?url=https%3A%2F%2Ffrostcall.example%2Finvite%2Fa-B_9&data=1',
])('finds the token in %j', text => {
  expect(parseInviteLink(text)).toBe('a-B_9');
});

test.each(['', 'https://frostcall.example/invite/', 'https://frostcall.example/reset-password/a'])(
  'finds no token in %j',
  text => {
    expect(parseInviteLink(text)).toBeNull();
  },
);
