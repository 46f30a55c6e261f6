import type { Language } from '../../documents';
import { findDurations, tokenize } from '../../language';
import { TOPICS } from '../../script/Script';
import { hasCue, parseReply } from '../replies/ParsedReply';
import type { Answers, DialogState, Reply } from './DialogState';
import { extractFacts } from './extractAnswers';
import { startNextItem } from './scriptItems';

const MAX_COMMUTE_MIN = 180;

/** A bare number could correct any value, whereas a duration's length or "the hours" tells which. */
function findAmountTopic({ text }: Reply, language: Language): 'hours' | 'travel' | undefined {
  const lastDuration = findDurations(tokenize(text, language), language).at(-1);
  if (lastDuration) return lastDuration.minutes > MAX_COMMUTE_MIN ? 'hours' : 'travel';
  const parsedReply = parseReply(text, language);
  return (['hours', 'travel'] as const).find((topic) => hasCue(parsedReply, topic));
}

/** Returns the facts that `reply` states in response to the read-back. */
function extractCorrections(state: DialogState, reply: Reply): Answers {
  const { language, phrases } = state.script;
  const amountTopic = findAmountTopic(reply, language);
  const { hours, travel }: Answers = amountTopic
    ? extractFacts(state, phrases.topicQuestions[amountTopic], reply)
    : {};
  const { availability, days } = extractFacts(state, phrases.topicQuestions.availability, reply);
  // "Saturday too" and "yes, that is all for today" give neither a start nor all working days.
  const parsedReply = parseReply(reply.text, language);
  const isPartial = hasCue(parsedReply, 'dayChange');
  const namesStart = hasCue(parsedReply, 'availability') || !hasCue(parsedReply, 'days', 'contact');
  const isPlainYes = hasCue(parsedReply, 'affirmation') && !hasCue(parsedReply, 'contrast');
  const isStart = namesStart && (!isPlainYes || Boolean(availability?.startDate));
  return {
    ...(hours && { hours }),
    ...(travel && { travel }),
    ...(availability && isStart && { availability }),
    ...(days && !isPartial && { days }),
  };
}

/** Returns null when `reply` gives no value that differs from the read-back. */
export function applyNewValues(state: DialogState, reply: Reply): DialogState | null {
  const { answers } = state;
  const facts = extractCorrections(state, reply);
  const changedTopics = TOPICS.filter(
    (topic) => facts[topic] && facts[topic].text !== answers[topic]?.text,
  );
  if (changedTopics.length === 0) return null;
  const changedAnswers = Object.fromEntries(changedTopics.map((topic) => [topic, facts[topic]]));
  return startNextItem({
    ...state,
    answers: { ...answers, ...changedAnswers },
    previousItem: null,
  });
}

/** Discards the answers that `reply` names and asks again. Returns null when it names none. */
export function reopenNamedTopics(state: DialogState, reply: Reply): DialogState | null {
  const parsedReply = parseReply(reply.text, state.script.language);
  const namedTopics: string[] = TOPICS.filter((topic) => hasCue(parsedReply, topic));
  const pendingItems = state.script.items.filter(({ topic }) => namedTopics.includes(topic));
  if (pendingItems.length === 0) return null;
  const keptAnswers = Object.entries(state.answers).filter(
    ([topic]) => !namedTopics.includes(topic),
  );
  return startNextItem({
    ...state,
    answers: Object.fromEntries(keptAnswers),
    pendingItems,
    previousItem: null,
  });
}
