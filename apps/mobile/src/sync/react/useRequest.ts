import { useCallback, useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '../../services/useIsOnline';

export type RequestStatus = 'loading' | 'ready' | 'offline' | 'error';
type Load<Value> = () => Promise<Value>;

interface RequestState<Value> {
  status: RequestStatus;
  value?: Value;
  retry(): void;
}

/** Runs the memoized `load`, and repeats a failed one on retry and on reconnect. Null is ready. */
export function useRequest<Value>(load: Load<Value> | null): RequestState<Value> {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const attempt = useMemo(() => ({ load, isOnline, retryCount }), [load, isOnline, retryCount]);
  const [failedAttempt, setFailedAttempt] = useState<typeof attempt>();
  const [result, setResult] = useState<{ load: Load<Value>; value: Value }>();
  const hasResult = result?.load === load;

  useEffect(() => {
    const { load } = attempt;
    if (load === null || hasResult) return;
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ load, value }),
      () => isCurrent && setFailedAttempt(attempt),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, hasResult]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  if (load === null) return { status: 'ready', retry };
  if (hasResult) return { status: 'ready', value: result.value, retry };
  if (failedAttempt !== attempt) return { status: 'loading', retry };
  return { status: isOnline ? 'error' : 'offline', retry };
}
