// The stages that `npm run train` runs to turn labelled calls into examples.
export { trackAgreements } from '../agreements/trackAgreements';
export type { Conversation } from '../conversation/Conversation';
export { parseConversation } from '../conversation/parseConversation';
export { describeAvailability } from '../facts/describeAvailability';
export { describeMentions, type MentionOption } from '../facts/features/describeMentions';
export { describeSubject } from '../facts/features/describeSubject';
export { findMentions, type Mentions } from '../facts/findMentions';
export type { Mention } from '../facts/Mention';
export * from '../facts/model/scoring';
