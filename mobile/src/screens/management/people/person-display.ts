import type { Person } from '@frostcall/contract';

export type DisplayStatus = Person['status'] | 'expired';

export function getDisplayStatus({ status, inviteExpiresAt }: Person, now: Date): DisplayStatus {
  return inviteExpiresAt && new Date(inviteExpiresAt) <= now ? 'expired' : status;
}

/** An invitee has no name yet. */
export function getPersonName(person: Person): string {
  return person.displayName ?? person.email;
}
