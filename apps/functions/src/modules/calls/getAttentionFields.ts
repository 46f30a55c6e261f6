import type { AttentionReason, Call } from '@callega/core/documents';

/** Returns the fields that put `call` in "Needs you" for `reason`, also after an earlier review. */
export function getAttentionFields(
  call: Call,
  reason: AttentionReason,
): Pick<Call, 'needsAttention' | 'attentionReasons' | 'reviewedAt'> {
  return {
    needsAttention: true,
    attentionReasons: [...new Set([...call.attentionReasons, reason])],
    reviewedAt: null,
  };
}
