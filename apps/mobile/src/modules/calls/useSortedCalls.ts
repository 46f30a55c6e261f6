import type { Call } from '@callega/core/documents';
import { useMemo } from 'react';

import { useDocuments } from '../../sync';
import { compareNewestFirst } from './callSelectors';

export function useSortedCalls(): readonly Call[] {
  const calls = useDocuments('calls');
  return useMemo(() => [...calls].sort(compareNewestFirst), [calls]);
}
