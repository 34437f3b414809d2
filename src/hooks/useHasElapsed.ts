import { useEffect, useState } from 'react';

/** Returns whether `isRunning` has been true for `durationMs` without a break. */
export function useHasElapsed(durationMs: number, isRunning: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [durationMs, isRunning]);
  return hasElapsed;
}
