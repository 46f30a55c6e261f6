import { getLocalDate } from '@callega/core/dates';
import type { Call } from '@callega/core/documents';

import { getStartOfLocalDate } from '../../formatting/dates';

export function compareNewestFirst(left: Call, right: Call): number {
  return right.startedAt.getTime() - left.startedAt.getTime();
}

export function isMissedIncomingCall(call: Call): boolean {
  return call.direction === 'in' && call.status === 'missed';
}

export function isCallUnanswered(call: Call): boolean {
  return call.status === 'missed' || call.status === 'failed';
}

export function isCallProcessing(call: Call): boolean {
  return call.status === 'completed' && call.processing !== 'done' && call.processing !== 'failed';
}

export function selectAttentionCalls(calls: readonly Call[], userId: string): Call[] {
  return calls
    .filter((call) => call.needsAttention && call.userId === userId)
    .sort(compareNewestFirst);
}

interface CallDay {
  localDate: string;
  startsAt: Date;
  calls: Call[];
}

/** `sortedCalls` must be newest first: the time zone is then consulted once per day, not per call. */
export function groupCallsByDay(sortedCalls: readonly Call[], timeZone: string): CallDay[] {
  const days: CallDay[] = [];
  for (const call of sortedCalls) {
    const currentDay = days.at(-1);
    if (currentDay && call.startedAt >= currentDay.startsAt) {
      currentDay.calls.push(call);
    } else {
      const localDate = getLocalDate(call.startedAt, timeZone);
      days.push({ localDate, startsAt: getStartOfLocalDate(localDate, timeZone), calls: [call] });
    }
  }
  return days;
}
