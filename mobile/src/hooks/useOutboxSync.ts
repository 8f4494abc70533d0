import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { sendOutbox } from '../store/outbox-thunks';
import { useIsForeground, useIsOnline } from './useIsOnline';

export function useOutboxSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useEffect(() => void dispatch(sendOutbox()), [dispatch, isOnline, isForeground]);
}
