import { z } from 'zod';

export const alertStatusSchema = z.enum([
  'pending',
  'held',
  'approved',
  'sent',
  'discarded',
  'expired',
]);
type AlertStatus = z.infer<typeof alertStatusSchema>;

/** An alert with one of these statuses is a draft. */
export const DRAFT_STATUSES = ['pending', 'held'] as const satisfies AlertStatus[];

const NEXT_STATUSES: Record<AlertStatus, AlertStatus[]> = {
  pending: ['held', 'approved', 'discarded', 'expired'],
  held: ['pending', 'approved', 'discarded', 'expired'],
  approved: ['sent'],
  sent: [],
  discarded: [],
  expired: [],
};

export function canTransition(from: AlertStatus, to: AlertStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isDraftStatus(status: AlertStatus): boolean {
  return DRAFT_STATUSES.some(draftStatus => draftStatus === status);
}
