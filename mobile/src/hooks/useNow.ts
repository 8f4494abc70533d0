import { useEffect, useState } from 'react';

/** The current time. The component re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date();
}
