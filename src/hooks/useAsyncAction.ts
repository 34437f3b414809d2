import { useRef, useState } from 'react';

export interface AsyncAction {
  /** Ignores the call while an earlier task is running. Never rejects. */
  run: (task: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
  hasFailed: boolean;
  /** What the latest task threw, while `hasFailed`. */
  error: unknown;
}

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // Two taps can arrive before a render, so the guard cannot rely on state.
  const isRunningRef = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure({ error });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, hasFailed: failure !== null, error: failure?.error };
}
