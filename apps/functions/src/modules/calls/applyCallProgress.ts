import type { Call, CallEndReason } from '@callega/core/documents';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { CallState } from './callSession';
import { getAttentionFields } from './getAttentionFields';

interface CallAnswer {
  answeredAt: Date;
  /** The member who answered an incoming call. */
  userId?: string;
}

interface CallEnd {
  endedAt: Date;
  endReason: CallEndReason;
  /** False only for the gateway's `ended` event. */
  isEstimated: boolean;
}

export interface CallProgress {
  hasRung?: boolean;
  answer?: CallAnswer;
  end?: CallEnd;
}

/** Returns the end of a call whose real end time is unknown; it adds nothing to the duration. */
export function getFailedEnd(call: Call): CallEnd {
  return { endedAt: call.answeredAt ?? call.startedAt, endReason: 'failed', isEstimated: true };
}

function applyAnswer({ call, session }: CallState, { answeredAt, userId }: CallAnswer): CallState {
  if (call.answeredAt !== null && call.answeredAt < answeredAt) return { call, session };
  const ownerId = call.direction === 'in' ? (userId ?? call.userId) : call.userId;
  return { call: { ...call, answeredAt, userId: ownerId }, session };
}

function shouldReplaceEnd({ call, session }: CallState, end: CallEnd): boolean {
  if (call.endedAt === null) return true;
  // An estimate is the last time at which the call is known to have been in progress.
  if (end.isEstimated) return session.isEndEstimated && end.endedAt > call.endedAt;
  return session.isEndEstimated || end.endedAt < call.endedAt;
}

function applyEnd(state: CallState, end: CallEnd): CallState {
  const { endedAt, endReason, isEstimated } = end;
  // A hang-up implies an answer, whose own event may arrive later with the earlier time.
  const { call, session } =
    endReason === 'hangUp' ? applyAnswer(state, { answeredAt: endedAt }) : state;
  if (!shouldReplaceEnd(state, end)) return { call, session };
  return {
    call: { ...call, endedAt, endReason },
    session: { ...session, isEndEstimated: isEstimated },
  };
}

function getStatus({ call, session }: CallState): Call['status'] {
  if (call.answeredAt !== null) return call.endedAt === null ? 'active' : 'completed';
  if (call.endedAt === null) return 'ringing';
  const hasFailedBeforeRinging = call.endReason === 'failed' && !session.hasRung;
  return call.direction === 'out' && hasFailedBeforeRinging ? 'failed' : 'missed';
}

function getDurationSec({ answeredAt, endedAt }: Call): number {
  if (answeredAt === null || endedAt === null) return 0;
  return Math.max(0, differenceInSeconds(endedAt, answeredAt, { roundingMethod: 'round' }));
}

function isUnanswered(status: Call['status']): boolean {
  return status === 'missed' || status === 'failed';
}

function markUnanswered(call: Call): Call {
  return {
    ...call,
    ...(call.direction === 'in' && getAttentionFields(call, 'missed')),
    processing: call.processing === 'pending' ? 'done' : call.processing,
  };
}

/** Reverts `markUnanswered`, for an answer that is reported after the end. */
function unmarkUnanswered(call: Call): Call {
  const attentionReasons = call.attentionReasons.filter((reason) => reason !== 'missed');
  const isUnprocessed = call.processing === 'done' && call.language === null;
  return {
    ...call,
    attentionReasons,
    needsAttention: call.needsAttention && attentionReasons.length > 0,
    processing: isUnprocessed ? 'pending' : call.processing,
  };
}

function deriveCallFields(state: CallState): Call {
  const call = { ...state.call, status: getStatus(state), durationSec: getDurationSec(state.call) };
  if (isUnanswered(call.status) === isUnanswered(state.call.status)) return call;
  return isUnanswered(call.status) ? markUnanswered(call) : unmarkUnanswered(call);
}

/**
 * The earliest answer wins, and the earliest reported end or else the latest estimated one, so
 * repeated and reordered events give the same call.
 */
export function applyCallProgress(previous: CallState, progress: CallProgress): CallState {
  let state = previous;
  if (progress.hasRung) state = { ...state, session: { ...state.session, hasRung: true } };
  if (progress.answer) state = applyAnswer(state, progress.answer);
  if (progress.end) state = applyEnd(state, progress.end);
  return { call: deriveCallFields(state), session: state.session };
}
