import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  messageId: string;
  receivedAt: Date;
}

export interface SmtpSink {
  url: string;
  emails: ReceivedEmail[];
  /** Addresses that get a 550, in addition to every address under `.invalid`. */
  rejectedAddresses: Set<string>;
  /** Addresses that get a 451. */
  deferredAddresses: Set<string>;
  getEmailsTo(address: string): ReceivedEmail[];
  close(): Promise<void>;
}

export async function startSmtpSink(): Promise<SmtpSink> {
  const emails: ReceivedEmail[] = [];
  const rejectedAddresses = new Set<string>();
  const deferredAddresses = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (deferredAddresses.has(address)) {
        return callback(Object.assign(new Error('Try again later'), { responseCode: 451 }));
      }
      const isRejected = address.endsWith('.invalid') || rejectedAddresses.has(address);
      callback(isRejected ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, messageId = '' }) => {
        const to = session.envelope.rcptTo.map(recipient => recipient.address);
        emails.push({ to, subject, text, html: html || '', messageId, receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    emails,
    rejectedAddresses,
    deferredAddresses,
    getEmailsTo: address => emails.filter(email => email.to.includes(address)),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
