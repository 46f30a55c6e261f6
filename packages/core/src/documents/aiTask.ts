import { z } from 'zod';

import { baseDocumentSchema, dateTimeSchema } from './fields';

export const aiTaskTypeSchema = z.enum(['availability', 'intake']);
export type AiTaskType = z.infer<typeof aiTaskTypeSchema>;

export const TASK_TYPE_LABELS: Record<AiTaskType, string> = {
  availability: 'Availability check',
  intake: 'Intake',
};

const waitReasonSchema = z.enum(['notBefore', 'attemptSpacing', 'dailyLimit', 'callingWindow']);
export type WaitReason = z.infer<typeof waitReasonSchema>;

/** An intake or instruction question. `answer` and `startMs` are null when it got no answer. */
const taskAnswerSchema = z.object({
  question: z.string(),
  answer: z.string().nullable(),
  startMs: z.number().nullable(),
});
export type TaskAnswer = z.infer<typeof taskAnswerSchema>;

export const aiTaskSchema = baseDocumentSchema.extend({
  createdBy: z.string(),
  contactId: z.string(),
  type: aiTaskTypeSchema,
  instructions: z.string(),
  notBefore: dateTimeSchema,
  status: z.enum(['ready', 'underway', 'returned', 'reviewed', 'cancelled', 'failed']),
  /** Null unless ready; also null during a subscription lapse and for an empty calling window. */
  nextAttemptAt: dateTimeSchema.nullable(),
  waitReason: waitReasonSchema.nullable(),
  attemptCount: z.int(),
  /** The attempts on the local date of `lastAttemptAt`. */
  attemptsToday: z.int(),
  lastAttemptAt: dateTimeSchema.nullable(),
  lastCallId: z.string().nullable(),
  voicemailLeft: z.boolean(),
  /** While underway, the time after which the task is failed. */
  deadlineAt: dateTimeSchema.nullable(),
  outcome: z.enum(['reached', 'noAnswer', 'voicemail', 'declinedAi']).nullable(),
  answers: z.array(taskAnswerSchema),
  decision: z.enum(['proceed', 'decline', 'callback']).nullable(),
  createdAt: dateTimeSchema,
  /** The time of the owner's last edit. */
  updatedAt: dateTimeSchema.nullable(),
});
export type AiTask = z.infer<typeof aiTaskSchema>;
export type TaskOutcome = NonNullable<AiTask['outcome']>;
export type TaskDecision = NonNullable<AiTask['decision']>;
