import type { SentAlert } from '@frostcall/contract';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { describe, expect, test } from 'vitest';
import { renderEmail } from '../../../infrastructure/mail/render-email';
import { buildEmailContent } from './email-content';
import { buildAlertMessage, buildTestMessage, type ChannelMessage } from './message';
import { buildSlackPayload } from './slack-payload';
import { buildTeamsPayload } from './teams-payload';

function buildMessage(values: Partial<SentAlert> = {}) {
  const sourceEvent = {
    source: 'nws',
    event: 'Blizzard Warning',
    startsAt: '2027-01-11T09:00:00Z',
    endsAt: '2027-01-13T00:00:00Z',
  } as const;
  return buildAlertMessage(buildSentAlert({ sourceEvent, ...values }));
}

/** The `type` of every object in `payload` whose `text` contains `searchText`. */
function findTextTypes(payload: unknown, searchText: string): unknown[] {
  if (typeof payload !== 'object' || payload === null) return [];
  const { type, text } = payload as Record<string, unknown>;
  return [
    ...(typeof text === 'string' && text.includes(searchText) ? [type] : []),
    ...Object.values(payload).flatMap(value => findTextTypes(value, searchText)),
  ];
}

describe.each<[string, (message: ChannelMessage) => string]>([
  ['Slack', message => JSON.stringify(buildSlackPayload(message))],
  ['Teams', message => JSON.stringify(buildTeamsPayload(message))],
  ['email text', message => renderEmail(buildEmailContent(message)).text],
  ['email HTML', message => renderEmail(buildEmailContent(message)).html],
])('%s', (_name, renderMessage) => {
  test.each([
    'Extreme',
    'Buffalo Hub',
    'From Mon, Jan 11, 4:00 AM EST',
    'until Tue, Jan 12, 7:00 PM EST',
    'Snow totals of 18 to 24 inches',
    'National Weather Service is relayed as is',
    'call 911',
  ])('an alert contains "%s"', expectedText => {
    expect(renderMessage(buildMessage()).replace(/\s/g, ' ')).toContain(expectedText);
  });

  test('a test message says that it is not an alert', () => {
    const message = buildTestMessage({ name: 'Buffalo Hub', timeZone: null }, new Date());

    expect(renderMessage(message)).toContain('This is not a weather alert');
  });
});

test('a Slack mention appears only in plain_text objects', () => {
  const payload = buildSlackPayload(buildMessage({ title: '<!channel>', body: '<!channel>' }));

  expect(findTextTypes(payload, '<!channel>')).toEqual(['plain_text', 'plain_text']);
  expect(payload).toMatchObject({ text: 'Extreme: &lt;!channel&gt; · Buffalo Hub', mrkdwn: false });
});

test('Markdown for Teams appears only in TextRun objects', () => {
  const payload = buildTeamsPayload(buildMessage({ title: '[a](b)', body: '[a](b)' }));

  expect(findTextTypes(payload, '[a](b)')).toEqual(['TextRun', 'TextRun']);
});

test('a body of many paragraphs stays within the limits of Slack and Teams', () => {
  const message = buildMessage({ body: 'a\n\n'.repeat(666) });

  expect((buildSlackPayload(message) as { blocks: unknown[] }).blocks.length).toBeLessThan(50);
  expect(Buffer.byteLength(JSON.stringify(buildTeamsPayload(message)))).toBeLessThan(28_000);
});

test('an all clear shows no severity and no storm times', () => {
  expect(buildMessage({ kind: 'all_clear' })).toMatchObject({
    label: 'All clear',
    timeText: expect.stringMatching(/^Sent /),
  });
});
