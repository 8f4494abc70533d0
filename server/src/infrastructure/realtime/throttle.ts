/**
 * Returns a function that runs `action` at once, and then at most once per `intervalMs` for each
 * `key`. The last action of a burst always runs.
 */
export function createKeyedThrottle(intervalMs: number): (key: string, action: () => void) => void {
  const waitingActions = new Map<string, (() => void) | null>();

  function runAction(key: string, action: () => void): void {
    action();
    waitingActions.set(key, null);
    setTimeout(() => {
      const waitingAction = waitingActions.get(key);
      if (waitingAction) runAction(key, waitingAction);
      else waitingActions.delete(key);
    }, intervalMs).unref();
  }

  return (key, action) => {
    if (waitingActions.has(key)) waitingActions.set(key, action);
    else runAction(key, action);
  };
}
