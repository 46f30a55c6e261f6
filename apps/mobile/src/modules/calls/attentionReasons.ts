import { type AttentionReason, attentionReasonSchema, type Call } from '@callega/core/documents';

import type { IconName } from '../../components';

interface AttentionDescription {
  icon: IconName;
  title: string;
  message: string;
}

export const ATTENTION_DESCRIPTIONS: Record<AttentionReason, AttentionDescription> = {
  optedOut: {
    icon: 'blocked',
    title: 'Asked not to be called again',
    message: 'Your digital colleague will no longer call this number.',
  },
  refusedRecording: {
    icon: 'microphoneOff',
    title: 'Does not want to be recorded',
    message: 'Your digital colleague ended the call and kept no recording.',
  },
  declinedAi: {
    icon: 'person',
    title: 'Prefers to speak with a person',
    message: 'Your digital colleague ended the call politely.',
  },
  requestedHuman: {
    icon: 'person',
    title: 'Asked to speak with you',
    message: 'They were told that you will call.',
  },
  wrongPerson: {
    icon: 'contacts',
    title: 'Someone else answered',
    message: 'Check the number before you call again.',
  },
  processingFailed: {
    icon: 'warning',
    title: 'Processing failed',
    message: 'This call has no summary yet.',
  },
  missed: { icon: 'missedCall', title: 'Missed call', message: 'Nobody picked up.' },
  openQuestion: {
    icon: 'question',
    title: 'Open question',
    message: 'It was not answered in the call.',
  },
};

export function getMainAttentionReason(call: Call): AttentionReason | undefined {
  return attentionReasonSchema.options.find((reason) => call.attentionReasons.includes(reason));
}
