import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** Runs `action` at most once at a time, so that a double tap has the effect of a single tap. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void,
): AsyncAction<Args> {
  // State updates are batched, so only a ref stops two taps within one frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
