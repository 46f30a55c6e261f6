import type { Language, TranscriptSpan } from '../../documents';
import { tokenize } from '../../language';
import { capitalize } from '../../language/capitalize';
import { isFactTopic, type ScriptItem } from '../../script/Script';
import { extractCandidateFacts } from '../../summary';
import { hasCue, hasOnlyCues, parseReply } from '../replies/ParsedReply';
import type { Answer, Answers, DialogState, Reply } from './DialogState';

function getReplySpan({ text, turnIndex, startMs }: Reply): TranscriptSpan {
  return { turnIndex, startOffset: 0, endOffset: text.length, startMs };
}

/** Splits the summary's "From 1 March, no weekends" into the two answers that the dialog asks for. */
function splitAvailability({ text, span, startDate }: Answer, language: Language): Answers {
  const [firstPart = '', ...otherParts] = text.split(', ');
  if (!startDate && hasCue(parseReply(firstPart, language), 'workingDays')) {
    return { days: { text, span } };
  }
  const availability = { text: firstPart, span, startDate };
  return otherParts.length === 0
    ? { availability }
    : { availability, days: { text: otherParts.join(', '), span } };
}

/**
 * Runs the summarizer's extraction on one question and its reply. Its wording is used instead of
 * the candidate's, because it leaves out reasons such as health.
 */
export function extractFacts(state: DialogState, question: string, reply: Reply): Answers {
  const { language } = state.script;
  const { availability, availableFrom, hoursPerWeek, travelTimeMin, evidence } =
    extractCandidateFacts({
      transcript: [
        { speaker: 'ai', startMs: reply.startMs, text: question },
        { speaker: 'remote', startMs: reply.startMs, text: reply.text },
      ],
      language,
      startedAt: state.startedAt,
      timeZone: state.timeZone,
    });
  const createAnswer = (value: string | number, span = getReplySpan(reply)): Answer => ({
    text: String(value),
    span: { ...span, turnIndex: reply.turnIndex },
  });

  const answers =
    availability === null
      ? {}
      : splitAvailability(
          { ...createAnswer(availability, evidence.availability), startDate: availableFrom },
          language,
        );
  if (hoursPerWeek !== null) {
    answers.hours = { ...createAnswer(hoursPerWeek, evidence.hoursPerWeek), value: hoursPerWeek };
  }
  if (travelTimeMin !== null) {
    answers.travel = {
      ...createAnswer(travelTimeMin, evidence.travelTimeMin),
      value: travelTimeMin,
    };
  }
  return answers;
}

/** Returns true for "I have found another job", but not for "… but I can do weekends". */
export function wantsNoWork(state: DialogState, reply: Reply): boolean {
  const parsedReply = parseReply(reply.text, state.script.language);
  return hasCue(parsedReply, 'unavailability') && !hasCue(parsedReply, 'contrast');
}

function removeLeadingFillers(text: string, language: Language): string {
  return capitalize(text.slice(tokenize(text, language)[0]?.startOffset));
}

/** Returns the answer to `topic` that the summarizer's extraction does not give, if any. */
function findOwnAnswer(state: DialogState, topic: ScriptItem['topic'], reply: Reply): Answers {
  const { language, phrases } = state.script;
  const span = getReplySpan(reply);
  if (!isFactTopic(topic)) {
    return { [topic]: { text: removeLeadingFillers(reply.text, language), span } };
  }
  if (topic === 'availability' && wantsNoWork(state, reply)) {
    return { availability: { text: phrases.answers.unavailable, span } };
  }
  const parsedReply = parseReply(reply.text, language);
  const isFlexible =
    hasCue(parsedReply, 'flexibility', 'acceptance') &&
    hasOnlyCues(parsedReply, 'flexibility', 'acceptance', 'permission', 'affirmation', 'courtesy');
  return topic === 'days' && isFlexible ? { days: { text: phrases.answers.anyDay, span } } : {};
}

/** Returns `state.answers` with the answer to `item`, and the other facts that `reply` volunteers. */
export function addAnswer(state: DialogState, { topic, text }: ScriptItem, reply: Reply): Answers {
  // Other replies can be about any date or duration, such as a past job's or an interview's.
  const facts = isFactTopic(topic) || topic === 'work' ? extractFacts(state, text, reply) : {};
  const newAnswers = { ...findOwnAnswer(state, topic, reply), ...facts };
  if (hasCue(parseReply(reply.text, state.script.language), 'selfCorrection')) {
    return { ...state.answers, ...newAnswers };
  }
  const answer = newAnswers[topic];
  return { ...newAnswers, ...state.answers, ...(answer && { [topic]: answer }) };
}

/** Returns `state.answers` with `reply` taken as the rest of the answer to `item`. */
export function extendAnswer(state: DialogState, item: ScriptItem, reply: Reply): Answers {
  const answers = addAnswer(state, item, reply);
  const firstPart = state.answers[item.topic];
  const secondPart = answers[item.topic];
  const isSingleValue = isFactTopic(item.topic) && item.topic !== 'days';
  if (!firstPart || !secondPart || secondPart === firstPart || isSingleValue) return answers;
  const separator = item.topic === 'days' ? ', ' : ' ';
  return {
    ...answers,
    [item.topic]: { ...firstPart, text: firstPart.text + separator + secondPart.text },
  };
}
