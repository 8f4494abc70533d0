import { createTransport } from 'nodemailer';
import type { Config } from '../../config';
import { renderEmail, type EmailContent } from './render-email';

export interface Email extends EmailContent {
  to: string;
  /** Becomes the Message-ID. Pass the same key on a retry so that mail clients drop a duplicate. */
  messageKey: string;
}

export interface Mailer {
  /** Sends to one recipient, so a rejected address always rejects the promise. */
  send(email: Email): Promise<void>;
  close(): void;
}

const MIN_PERMANENT_REPLY_CODE = 500;

/**
 * Whether `error` is the mail server's refusal of this one email. Undefined for a failure that
 * affects every email, such as a lost connection or a refused login.
 */
export function getRejectionKind(error: unknown): 'permanent' | 'temporary' | undefined {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  if (!responseCode) return undefined;
  // Relays answer DATA with the same codes for a blocked recipient and for an exhausted quota.
  if (command === 'DATA') return 'temporary';
  if (command !== 'RCPT TO') return undefined;
  return responseCode >= MIN_PERMANENT_REPLY_CODE ? 'permanent' : 'temporary';
}

const SMTP_TIMEOUT_MS = 15_000;

export function createMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL'>,
): Mailer {
  const messageIdDomain = new URL(config.PUBLIC_URL).hostname;
  const transport = createTransport({
    url: config.SMTP_URL,
    pool: true,
    // Twice the background workers, so bulk email leaves connections for channels and help requests.
    maxConnections: 16,
    // Without this, nodemailer sends the password unencrypted to a server that offers no STARTTLS.
    requireTLS: new URL(config.SMTP_URL).username !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, messageKey, ...content }) {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: { name: '', address: to },
        messageId: `<${messageKey}@${messageIdDomain}>`,
        // Stops out-of-office replies.
        headers: { 'Auto-Submitted': 'auto-generated' },
        ...renderEmail(content),
      });
    },
    close: () => transport.close(),
  };
}
