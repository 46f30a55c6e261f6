import type { Call } from '@callega/core/documents';
import { useMemo } from 'react';

import { useDocuments, useMember } from '../../sync';
import { selectAttentionCalls } from '../calls/callSelectors';

export function useAttentionCalls(): readonly Call[] {
  const calls = useDocuments('calls');
  const { user } = useMember();
  return useMemo(() => selectAttentionCalls(calls, user.id), [calls, user.id]);
}
