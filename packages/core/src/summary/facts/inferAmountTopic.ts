import type { Clause, Utterance } from '../conversation/Conversation';
import { listClosingClauses, listContentWords, listSiblingClauses } from '../conversation/segments';
import { isAsked, isReadBack } from '../conversation/topics';
import type { ValueContext } from '../conversation/valueContexts';
import { RETURN_TO_TOPIC } from '../vocabulary/amounts';
import { SUBJECT_PRONOUN } from '../vocabulary/grammar';
import { WISH } from '../vocabulary/modality';
import { HOURS_TOPIC, OTHER_AMOUNT_QUESTION, TRAVEL_TOPIC } from '../vocabulary/topics';
import { type Amount, AMOUNT_TOPICS, type AmountTopic } from './Mention';

type ContextualNumber = ValueContext & { value: number };

/** Hours or travel stay the subject for this many utterances after their last mention. */
const MAX_TOPIC_DISTANCE = 3;
/** "About the hours" precedes its number by at most this many clauses. */
const MAX_CLAUSE_DISTANCE = 5;
const TYPICAL_HOURS = { min: 12, max: 48 };

function isTypicalWeek(hours: number): boolean {
  return Number.isInteger(hours) && hours >= TYPICAL_HOURS.min && hours <= TYPICAL_HOURS.max;
}

function listAmountTopics({ prompt }: Utterance): AmountTopic[] {
  return prompt.topics.filter((topic) => topic === 'hours' || topic === 'travel');
}

function asksOtherAmount({ prompt: { question } }: Utterance): boolean {
  return question.tokens.at(-1)?.punctuation !== '.' && OTHER_AMOUNT_QUESTION.occursIn(question);
}

/** Returns the topic that is still under discussion after a question that names none. */
export function findActiveTopic(
  { utterance, sentence }: Clause,
  earlier: Amount[],
): AmountTopic | null {
  const { topics, question } = utterance.prompt;
  const followsTime = listClosingClauses(utterance.previous).some(
    ({ clockTimes }) => clockTimes.length > 0,
  );
  if (followsTime || topics.length > 0 || asksOtherAmount(utterance)) return null;
  const asksOtherSubject =
    utterance.side === 'remote' &&
    utterance.previous?.clauses.at(-1)?.isQuestion &&
    listContentWords(question).length > 1;
  if (asksOtherSubject && !WISH.occursIn(question) && !WISH.occursIn(sentence)) return null;
  let recent = utterance.previous;
  for (let distance = 1; recent && distance <= MAX_TOPIC_DISTANCE; distance += 1) {
    const { index } = recent;
    const topic =
      earlier.findLast(({ clause }) => clause.utterance.index === index)?.topic ??
      listAmountTopics(recent)[0];
    if (topic) return topic;
    recent = recent.previous;
  }
  return null;
}

function findAskedTopic(
  { utterance }: Clause,
  value: number,
  earlier: Amount[],
): AmountTopic | undefined {
  const asked = listAmountTopics(utterance);
  const named = earlier.filter((amount) => amount.clause.utterance === utterance.previous);
  const isAmbiguous =
    asked.length > 1 || (asked.length === 0 && new Set(named.map(({ topic }) => topic)).size > 1);
  // After a read-back of both amounts, "no, 36" corrects the one that it is closest to.
  const [closest] = named.sort(
    (left, right) => Math.abs(left.value - value) - Math.abs(right.value - value),
  );
  return isAmbiguous && closest ? closest.topic : asked[0];
}

/** "Did I say 45?" repeats the other side's amount, unless it answers a new question. */
function findRepeatedTopic(
  { side, utterance }: Clause,
  value: number,
  earlier: Amount[],
): AmountTopic | undefined {
  const named = earlier.filter(({ clause }) => clause.utterance === utterance.previous);
  const answersNewQuestion =
    side === 'remote' &&
    listAmountTopics(utterance).some((asked) => named.every(({ topic }) => topic !== asked));
  return answersNewQuestion ? undefined : named.findLast((amount) => amount.value === value)?.topic;
}

/** Returns the topic last named since `latest`: "Twenty minutes. Oh, and the hours, make that 34." */
function findNamedTopic(clause: Clause, latest: Amount | undefined): AmountTopic | undefined {
  return listSiblingClauses(clause, -MAX_CLAUSE_DISTANCE, -1)
    .filter(({ index }) => index > (latest?.clause.index ?? -1))
    .flatMap((sibling) => AMOUNT_TOPICS.filter((topic) => RETURN_TO_TOPIC[topic].occursIn(sibling)))
    .at(-1);
}

/** "Do you want forty again?" opens the subject of hours, unless it follows a travel question. */
function asksForRequestedHours(
  { side, isQuestion, utterance }: Clause,
  { scope, value }: ContextualNumber,
): boolean {
  const canBeQuestion = isQuestion || !utterance.isPunctuated;
  if (side !== 'user' || !canBeQuestion || !WISH.occursIn(scope)) return false;
  return isTypicalWeek(value) && !utterance.previous?.prompt.topics.includes('travel');
}

/** Returns what a number without a unit measures. `earlier` holds the latest amounts before it. */
export function inferAmountTopic(
  clause: Clause,
  number: ContextualNumber,
  earlier: Amount[],
): AmountTopic | null {
  const { value, scope, before } = number;
  if (HOURS_TOPIC.occursIn(scope)) return 'hours';
  // A driver's "I drive 24 now" answers a question about hours.
  const isHoursAnswer = isAsked(clause, 'hours') && SUBJECT_PRONOUN.occursIn(before);
  if (TRAVEL_TOPIC.occursIn(before) && !isHoursAnswer) return 'travel';
  const repeatedTopic = findRepeatedTopic(clause, value, earlier);
  if (repeatedTopic) return repeatedTopic;
  const readBackTopic = AMOUNT_TOPICS.find((topic) => isReadBack(clause, topic));
  if (readBackTopic) return readBackTopic;
  const latest = earlier.at(-1);
  const namedTopic = findNamedTopic(clause, latest);
  if (namedTopic) return namedTopic;
  if (latest?.clause.utterance === clause.utterance) return latest.topic;
  if (asksForRequestedHours(clause, number)) return 'hours';
  const topic = findAskedTopic(clause, value, earlier) ?? findActiveTopic(clause, earlier);
  if (topic) return topic;
  // People name a working week without its unit, and a travel time with it.
  const isOwnNumber =
    clause.side === 'remote' && !OTHER_AMOUNT_QUESTION.occursIn(clause.utterance.prompt.question);
  return isOwnNumber && isTypicalWeek(value) ? 'hours' : null;
}
