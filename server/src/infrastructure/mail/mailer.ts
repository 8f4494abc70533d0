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

/** The SMTP reply code when `error` is the refusal of one recipient, and undefined otherwise. */
export function getRecipientRejectionCode(error: unknown): number | undefined {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' ? responseCode : undefined;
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
