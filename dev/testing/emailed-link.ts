import type { SmtpSink } from '../fakes/smtp-sink';
import { waitUntil } from './wait-until';

export interface EmailedLink {
  url: string;
  path: string;
  token: string;
}

/** Waits for the invite or password reset link in the email number `emailIndex` sent to `address`. */
export async function waitForEmailedLink(
  smtp: SmtpSink,
  address: string,
  emailIndex = 0,
): Promise<EmailedLink> {
  const { text } = await waitUntil(() => smtp.getEmailsTo(address)[emailIndex]);
  const [url, path, token] = /https?:\/\/\S+?(\/(?:invite|reset-password)\/(\S+))/.exec(text) ?? [];
  if (!url || !path || !token) throw new Error(`No link in the email to ${address}: ${text}`);
  return { url, path, token };
}
