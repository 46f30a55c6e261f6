import { getLocalDate } from '../../dates';
import { findClockTimes, findDates } from '../../language';
import type { CallInput, Clause, Conversation, Segment, Sentence } from './Conversation';
import { detachValues } from './detachValues';
import { mergeTurns } from './mergeTurns';
import { listContentWords, overlapsRanges, removeRanges } from './segments';
import { groupSentences, listQuestionFlags } from './sentences';
import { splitClauses } from './splitClauses';
import { readPrompt } from './topics';

function annotateClause(
  segment: Segment,
  today: string,
): Pick<Clause, 'dates' | 'clockTimes' | 'contentWords'> {
  const { tokens, language } = segment;
  const dates = findDates(tokens, language, today);
  const clockTimes = findClockTimes(tokens, language).filter(
    (time) => !overlapsRanges(time, dates),
  );
  const contentWords = listContentWords(removeRanges(segment, [...dates, ...clockTimes]));
  return { dates, clockTimes, contentWords };
}

/** Structures a transcript as utterances, sentences and clauses. */
export function parseConversation(input: CallInput): Conversation {
  const { transcript, language } = input;
  const today = getLocalDate(input.startedAt, input.timeZone);
  const utterances = mergeTurns(transcript, language);
  const clauses: Clause[] = [];
  for (const utterance of utterances) {
    const { side, isPunctuated } = utterance;
    const parts = splitClauses(utterance, isPunctuated);
    const detachedParts = isPunctuated ? parts : parts.flatMap((part) => detachValues(part, today));
    for (const segments of groupSentences(detachedParts, isPunctuated)) {
      const sentence: Sentence = { tokens: [], language, clauses: [] };
      const questionFlags = listQuestionFlags(segments);
      segments.forEach((segment, offset) => {
        const { tokens } = segment;
        const { dates, clockTimes, contentWords } = annotateClause(segment, today);
        sentence.tokens.push(...tokens);
        sentence.clauses.push({
          tokens,
          language,
          index: clauses.length + offset,
          side,
          sentence,
          utterance,
          isQuestion: questionFlags[offset] ?? false,
          dates,
          clockTimes,
          contentWords,
        });
      });
      utterance.clauses.push(...sentence.clauses);
      clauses.push(...sentence.clauses);
    }
    utterance.prompt = readPrompt(utterance);
  }
  const isAiCall = transcript.some(({ speaker }) => speaker === 'ai');
  return { language, today, isAiCall, utterances, clauses };
}
