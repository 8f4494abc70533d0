import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

export const LOCK_TIMEOUT_MS = 5 * 60_000;

interface Lock {
  isLocked: boolean;
  isInBackground: boolean;
  unlock: () => void;
}

/** Locks at launch and after `LOCK_TIMEOUT_MS` in the background, but not on becoming enabled. */
export function useLock(isEnabled: boolean): Lock {
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  // A sign-out lifts the lock, so that the next session starts without it.
  if (isLocked && !isEnabled) setIsLocked(false);

  // A change between the render and a passive effect would be missed.
  useLayoutEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', status => {
      // iOS is `inactive` during its own dialogs, the biometric prompt included.
      if (status === 'background') {
        backgroundedAt ??= Date.now();
        setIsInBackground(true);
      } else if (status === 'active') {
        const elapsedMs = backgroundedAt === null ? 0 : Date.now() - backgroundedAt;
        // A negative time means that the clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) setIsLocked(true);
        backgroundedAt = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, []);

  // A field behind the lock must not keep the focus.
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return { isLocked, isInBackground, unlock: useCallback(() => setIsLocked(false), []) };
}
