import { CALL_SAMPLE_RATE } from '../../services/AiCallDialer';

const FRAME_DURATION_MS = 20;
export const FRAME_LENGTH = (CALL_SAMPLE_RATE * FRAME_DURATION_MS) / 1000;

/**
 * Calls `listener` about once a frame with the number of frames that have elapsed. The count comes
 * from the monotonic clock, because timers drift. Returns a function that stops the timer.
 */
export function startFrameTimer(listener: (elapsedFrameCount: number) => void): () => void {
  const startMs = performance.now();
  const timer = setInterval(() => {
    listener(Math.round((performance.now() - startMs) / FRAME_DURATION_MS));
  }, FRAME_DURATION_MS);
  return () => clearInterval(timer);
}
