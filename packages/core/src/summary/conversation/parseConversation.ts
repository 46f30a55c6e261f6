import { getLocalDate } from '../../dates';
import type { Language, TranscriptTurn } from '../../documents';
import { findClockTimes, findDates, tokenize } from '../../language';
import type {
  CallInput,
  Clause,
  Conversation,
  Segment,
  Sentence,
  Side,
  SourceToken,
  Utterance,
} from './Conversation';
import { listContentWords, overlapsRanges, removeRanges } from './segments';
import { groupSentences, listQuestionFlags } from './sentences';
import { splitClauses } from './splitClauses';
import { readPrompt } from './topics';

/** Words that are doubled on purpose, as in "kun je je cv sturen". */
const REPEATABLE_WORDS = new Set([
  'je',
  'u',
  'dat',
  'die',
  'het',
  'that',
  'you',
  'it',
  'ik',
  'in',
  'op',
]);

function isStutter(token: SourceToken, previous: SourceToken): boolean {
  const isSameSentence = previous.punctuation === '' || previous.punctuation === ',';
  const isRepeatable = token.value !== undefined || REPEATABLE_WORDS.has(token.word);
  return token.word === previous.word && isSameSentence && !isRepeatable;
}

function appendToken(tokens: SourceToken[], token: SourceToken): void {
  const previous = tokens.at(-1);
  if (previous && isStutter(token, previous)) tokens.pop();
  tokens.push(token);
}

function createUtterance(side: Side, language: Language, previous?: Utterance): Utterance {
  const utterance: Utterance = {
    index: previous ? previous.index + 1 : 0,
    side,
    language,
    tokens: [],
    clauses: [],
    isPunctuated: false,
    prompt: { topics: [], isAboutCurrentJob: false, question: { tokens: [], language } },
    previous,
  };
  if (previous) previous.next = utterance;
  return utterance;
}

/** Joins the consecutive turns of one side, because a recognizer also ends a turn at a pause. */
function mergeTurns(transcript: TranscriptTurn[], language: Language): Utterance[] {
  const utterances: Utterance[] = [];
  transcript.forEach(({ speaker, text, startMs }, turnIndex) => {
    const side = speaker === 'remote' ? 'remote' : 'user';
    for (const token of tokenize(text, language)) {
      let utterance = utterances.at(-1);
      if (utterance?.side !== side) {
        utterance = createUtterance(side, language, utterance);
        utterances.push(utterance);
      }
      appendToken(utterance.tokens, { ...token, turnIndex, turnStartMs: startMs });
      utterance.isPunctuated ||= token.punctuation === '.' || token.punctuation === '?';
    }
  });
  return utterances;
}

function annotateClause(
  segment: Segment,
  today: string,
): Pick<Clause, 'dates' | 'clockTimes' | 'contentWords'> {
  const { tokens, language } = segment;
  const dates = findDates(tokens, language, today);
  const clockTimes = findClockTimes(tokens, language).filter(
    (time) => !overlapsRanges(time, dates),
  );
  return {
    dates,
    clockTimes,
    contentWords: listContentWords(removeRanges(segment, [...dates, ...clockTimes])),
  };
}

/** Structures a transcript as utterances, sentences and clauses. */
export function parseConversation(input: CallInput): Conversation {
  const { transcript, language } = input;
  const today = getLocalDate(input.startedAt, input.timeZone);
  const utterances = mergeTurns(transcript, language);
  const clauses: Clause[] = [];
  for (const utterance of utterances) {
    const { side, isPunctuated } = utterance;
    for (const segments of groupSentences(splitClauses(utterance, isPunctuated), isPunctuated)) {
      const tokens = segments.flatMap((segment) => segment.tokens);
      const sentence: Sentence = { tokens, language, clauses: [] };
      const questionFlags = listQuestionFlags(segments);
      sentence.clauses = segments.map((segment, offset) => ({
        ...segment,
        ...annotateClause(segment, today),
        index: clauses.length + offset,
        side,
        sentence,
        utterance,
        isQuestion: questionFlags[offset] ?? false,
      }));
      utterance.clauses.push(...sentence.clauses);
      clauses.push(...sentence.clauses);
    }
    utterance.prompt = readPrompt(utterance);
  }
  const isAiCall = transcript.some(({ speaker }) => speaker === 'ai');
  return { language, today, isAiCall, utterances, clauses };
}
