import type { Call } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { Notice } from '../../../components';
import { ATTENTION_DESCRIPTIONS } from '../../calls/attentionReasons';
import { SeekPill } from '../player/SeekPill';
import { useReviewAction } from './useReviewAction';

/** Why the call needs or needed the user. Missed and failed calls have their own card. */
export function AttentionNotices({ call }: { call: Call }): ReactElement {
  const reviewAction = useReviewAction(call);
  const notices = call.attentionReasons.flatMap((reason) => {
    if (reason === 'missed' || reason === 'processingFailed') return [];
    const description = ATTENTION_DESCRIPTIONS[reason];
    const questions = reason === 'openQuestion' ? (call.summary?.openQuestions ?? []) : [];
    return questions.length > 0
      ? questions.map(({ text, evidence }) => ({
          ...description,
          message: text,
          trailingControl: <SeekPill subject={text} startMs={evidence.startMs} tone="surface" />,
        }))
      : [description];
  });

  return (
    <>
      {notices.map((notice, index) => (
        <Notice
          key={index}
          tone={call.needsAttention ? 'warning' : 'neutral'}
          action={index === notices.length - 1 ? reviewAction : undefined}
          {...notice}
        />
      ))}
    </>
  );
}
