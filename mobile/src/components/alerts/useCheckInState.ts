import type { CheckInResponse, OwnHelpRequest, SentAlert } from '@frostcall/contract';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectOutboxItems, selectUserId } from '../../store/outbox-selectors';
import { getQueuedCheckIns, isHelpRequest } from '../../store/outbox-slice';

export interface CheckInState {
  response: CheckInResponse;
  updatedAt: string;
  syncStatus: 'sending' | 'queued' | 'sent';
  /** Null while a newer help request is in the outbox. */
  helpRequest: OwnHelpRequest | null;
}

/** The user's latest response to `alert`: the newest one in the outbox, or else the stored one. */
export function useCheckInState({ id: alertId, checkIn }: SentAlert): CheckInState | null {
  const isOnline = useIsOnline();
  const userId = useAppSelector(selectUserId);
  const items = getQueuedCheckIns(useAppSelector(selectOutboxItems), { userId, alertId });
  const newestItem = items.at(-1);
  if (!newestItem) return checkIn && { ...checkIn, syncStatus: 'sent' };
  return {
    ...newestItem.input,
    syncStatus: isOnline && !items.some(item => item.hasFailed) ? 'sending' : 'queued',
    helpRequest: items.some(isHelpRequest) ? null : (checkIn?.helpRequest ?? null),
  };
}
