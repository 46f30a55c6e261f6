// The stages that `npm run train` runs to turn labelled calls into examples.
export { trackAgreements } from '../agreements/trackAgreements';
export type { Conversation } from '../conversation/Conversation';
export { parseConversation } from '../conversation/parseConversation';
export { describeAvailability } from '../facts/describeAvailability';
export { createMentionOptions, type MentionOption } from '../facts/features/createMentionOptions';
export { createSubjectOptions } from '../facts/features/createSubjectOptions';
export { findMentions, type Mentions } from '../facts/findMentions';
export type { Mention } from '../facts/Mention';
export * from '../facts/model/scoring';
export { collectOrdinaryWords } from './collectOrdinaryWords';
