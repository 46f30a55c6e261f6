import { showToast } from '@callega/mobile/src/components';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

export function showRequestError(error: unknown): void {
  showToast(String(error));
}

/** State that is undefined until `sendRequest`, which must be memoized, has resolved. */
export function useRequest<Value>(
  sendRequest: () => Promise<Value>,
): [Value | undefined, Dispatch<SetStateAction<Value | undefined>>] {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    sendRequest().then(setValue, showRequestError);
  }, [sendRequest]);
  return [value, setValue];
}
