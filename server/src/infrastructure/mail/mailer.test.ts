import { startSmtpSink } from '@frostcall/dev/fakes/smtp-sink';
import { expect, onTestFinished, test } from 'vitest';
import { createMailer, getRejectionKind, type Email } from './mailer';

const email: Email = {
  to: 'amir@lakeside.example',
  messageKey: 'message-1',
  subject: 'Winter Storm Warning',
  heading: 'Winter Storm Warning',
  sections: [{ label: 'WHAT', text: 'Heavy snow.' }],
};

async function setUpMailer(credentials = '') {
  const sink = await startSmtpSink();
  const mailer = createMailer({
    SMTP_URL: sink.url.replace('//', `//${credentials}`),
    MAIL_FROM: 'Frostcall <alerts@frostcall.example>',
    PUBLIC_URL: 'https://frostcall.example',
  });
  onTestFinished(() => {
    mailer.close();
    return sink.close();
  });
  return { sink, mailer };
}

test('an email has a text part, an HTML part and a Message-ID from its key', async () => {
  const { sink, mailer } = await setUpMailer();

  await mailer.send(email);

  expect(sink.emails).toMatchObject([
    {
      to: ['amir@lakeside.example'],
      messageId: '<message-1@frostcall.example>',
      text: expect.stringContaining('WHAT: Heavy snow.'),
      html: expect.stringContaining('call 911'),
    },
  ]);
});

test('a line break in the subject adds no header', async () => {
  const { sink, mailer } = await setUpMailer();

  await mailer.send({ ...email, subject: 'Snow\r\nBcc: june@lakeside.example' });

  expect(sink.emails).toMatchObject([
    { to: ['amir@lakeside.example'], subject: 'Snow Bcc: june@lakeside.example' },
  ]);
});

test('markup in the text is escaped in the HTML part', async () => {
  const { sink, mailer } = await setUpMailer();

  await mailer.send({ ...email, heading: '<b>Snow</b>', sections: [{ text: '<b>Ice</b>' }] });

  expect(sink.emails[0]?.html).toContain('&lt;b&gt;Ice&lt;/b&gt;');
  expect(sink.emails[0]?.html).not.toContain('<b>');
});

test('an unknown recipient is a permanent rejection', async () => {
  const { mailer } = await setUpMailer();

  const result = mailer.send({ ...email, to: 'amir@lakeside.invalid' });

  expect(await result.catch(getRejectionKind)).toBe('permanent');
});

test.each([
  [{ command: 'RCPT TO', responseCode: 451 }, 'temporary'],
  [{ command: 'DATA', responseCode: 554 }, 'temporary'],
  [{ command: 'MAIL FROM', responseCode: 550 }, undefined],
  [{ command: 'CONN' }, undefined],
])('the rejection kind of %j is %s', (error, expectedKind) => {
  expect(getRejectionKind(error)).toBe(expectedKind);
});

test('with a password, nothing is sent to a server that offers no TLS', async () => {
  const { sink, mailer } = await setUpMailer('user:password@');

  await expect(mailer.send(email)).rejects.toMatchObject({ code: 'ETLS' });
  expect(sink.emails).toEqual([]);
});
