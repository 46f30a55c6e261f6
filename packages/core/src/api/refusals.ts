import { z } from 'zod';

/** The `details` of the error with which a callable refuses a well-formed request. */
export const refusalSchema = z.object({
  reason: z.enum([
    'notMember',
    'notAdmin',
    'notOwner',
    'notFound',
    'subscriptionInactive',
    'emergencyNumber',
    'premiumNumber',
    'aiCallInProgress',
    'notCandidate',
    'openTaskExists',
    'optedOut',
    'invalidInstructions',
    'taskNotReady',
    'recordingUnavailable',
  ]),
});
export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
