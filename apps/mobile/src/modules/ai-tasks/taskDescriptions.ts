import { getLocalDate } from '@callega/core/dates';
import type { AiTask, TaskDecision, TaskOutcome, WaitReason } from '@callega/core/documents';

import type { IconName } from '../../components';
import { type DateContext, formatUpcomingTime } from '../../formatting/dates';

export const DECISION_LABELS: Record<TaskDecision, string> = {
  proceed: 'Proceed',
  decline: 'Decline',
  callback: 'Call back myself',
};

interface OutcomeDescription {
  label: string;
  message: string;
}

const OUTCOME_DESCRIPTIONS: Record<TaskOutcome, OutcomeDescription> = {
  reached: { label: 'Reached', message: 'Your digital colleague spoke with the candidate.' },
  noAnswer: {
    label: 'Not reached',
    message: 'Your digital colleague did not get to speak with the candidate.',
  },
  voicemail: {
    label: 'Voicemail',
    message: 'Your digital colleague only reached the candidate’s voicemail.',
  },
  declinedAi: {
    label: 'Declined the AI',
    message: 'The candidate did not want to go on with your digital colleague.',
  },
};

const FAILURE_DESCRIPTION: OutcomeDescription = {
  label: 'Call failed',
  message: 'The call could not be completed. Your digital colleague will not try again.',
};

/** A finished task without an outcome has failed. */
export function getOutcomeDescription(task: AiTask): OutcomeDescription {
  return task.outcome === null ? FAILURE_DESCRIPTION : OUTCOME_DESCRIPTIONS[task.outcome];
}

export interface StatusLine {
  icon: IconName;
  text: string;
}

const WAIT_LINES: Record<WaitReason, StatusLine> = {
  notBefore: { icon: 'calendar', text: 'Calls' },
  attemptSpacing: { icon: 'clock', text: 'Not reached, tries again' },
  dailyLimit: { icon: 'calendar', text: 'Called twice today, calls' },
  callingWindow: { icon: 'clock', text: 'Outside calling hours, calls' },
};

/** Says when a ready task will be tried and why it waits. */
export function getWaitLine(
  { nextAttemptAt, waitReason }: Pick<AiTask, 'nextAttemptAt' | 'waitReason'>,
  dateContext: DateContext,
): StatusLine {
  if (nextAttemptAt === null) {
    const text =
      waitReason === 'callingWindow'
        ? 'Waits until calling hours are set'
        : 'Paused until the subscription is active';
    return { icon: 'pause', text };
  }
  if (waitReason === null) return { icon: 'hourglass', text: 'Next in line' };
  // The daily limit was reached on an earlier day when the attempt is due today.
  const isDueToday = getLocalDate(nextAttemptAt, dateContext.timeZone) === dateContext.today;
  const { icon, text } =
    WAIT_LINES[waitReason === 'dailyLimit' && isDueToday ? 'callingWindow' : waitReason];
  return { icon, text: `${text} ${formatUpcomingTime(nextAttemptAt, dateContext)}` };
}
