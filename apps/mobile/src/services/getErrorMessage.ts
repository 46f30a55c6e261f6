import { type RefusalReason, refusalSchema } from '@callega/core/api';
import { z } from 'zod';

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  notMember: 'You are no longer a member of this organization.',
  notAdmin: 'Only an admin can change this.',
  notOwner: 'This belongs to a colleague, so only they can change it.',
  notFound: 'This is not on the server. It may have been deleted, or is still syncing.',
  subscriptionInactive: 'The subscription has ended, so Callega is read-only.',
  emergencyNumber: "Use your phone's own dialer for emergency calls.",
  premiumNumber: 'Premium-rate numbers cannot be called from the business number.',
  aiCallInProgress:
    'Your digital colleague is calling this person now. Try again in a few minutes.',
  notCandidate: 'Your digital colleague only calls candidates.',
  openTaskExists: 'This candidate already has an open task.',
  optedOut: 'This candidate asked not to be called by the digital colleague.',
  invalidInstructions: 'Your digital colleague cannot follow these instructions.',
  taskNotReady: 'This task has already started, so it can no longer be cancelled.',
  recordingUnavailable: 'The recording is not available.',
};

const refusedRequestSchema = z.object({ details: refusalSchema });

/** Returns the reason for which a callable refused a request, or null for any other error. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return refusedRequestSchema.safeParse(error).data?.details.reason ?? null;
}

/** Returns the user-facing text for an error thrown by `callFunction`. */
export function getErrorMessage(error: unknown): string {
  const reason = getRefusalReason(error);
  return reason === null
    ? 'Callega could not be reached. Check your connection and try again.'
    : REFUSAL_MESSAGES[reason];
}
