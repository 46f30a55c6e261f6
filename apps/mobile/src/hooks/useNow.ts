import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';

/** Returns the wall-clock time, read every `intervalMs` and when the app changes state. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const readClock = (): void => setNow(clock.now());
    const timer = setInterval(readClock, intervalMs);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
