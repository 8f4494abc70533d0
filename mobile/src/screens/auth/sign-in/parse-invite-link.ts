/** Mail scanners wrap a link in their own URL, which percent-encodes the slash. */
const INVITE_LINK_PATTERN = /invite(?:\/|%2F)([\w-]{1,200})/i;

/** Returns the token of the invite link anywhere in `text`, or null. */
export function parseInviteLink(text: string): string | null {
  return INVITE_LINK_PATTERN.exec(text)?.[1] ?? null;
}
