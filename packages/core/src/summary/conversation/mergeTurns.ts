import type { Language, TranscriptTurn } from '../../documents';
import { tokenize } from '../../language';
import { BACK_CHANNEL, RESUMED_TURN, UNFINISHED_TURN } from '../vocabulary/clauseBoundaries';
import { FUNCTION_WORD } from '../vocabulary/functionWords';
import type { Segment, Side, SourceToken, Utterance } from './Conversation';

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

interface Turn extends Segment {
  side: Side;
}

function tokenizeTurn(
  { speaker, text, startMs }: TranscriptTurn,
  turnIndex: number,
  language: Language,
): Turn {
  // Listing the fields gives every token one object shape, which halves the matching time.
  const tokens = tokenize(text, language).map((token) => ({
    text: token.text,
    word: token.word,
    filterKey: token.filterKey,
    startOffset: token.startOffset,
    endOffset: token.endOffset,
    punctuation: token.punctuation,
    value: token.value,
    isOrdinal: token.isOrdinal,
    isContentWord: false,
    turnIndex,
    turnStartMs: startMs,
  }));
  const turn: Turn = { tokens, language, side: speaker === 'remote' ? 'remote' : 'user' };
  tokens.forEach((token, index) => {
    token.isContentWord = !FUNCTION_WORD.matchAt(turn, index);
  });
  return turn;
}

function endsSentence(token: SourceToken | undefined): boolean {
  return token?.punctuation === '.' || token?.punctuation === '?';
}

/** Returns true for a "yes" or "okay" in the middle of the other side's sentence. */
function isBackChannel(turn: Turn, previous: Turn | undefined, next: Turn | undefined): boolean {
  if (!previous || previous.side === turn.side || next?.side !== previous.side) return false;
  const hasOtherWords = BACK_CHANNEL.skipForward(turn, 0) < turn.tokens.length;
  if (hasOtherWords || endsSentence(previous.tokens.at(-1))) return false;
  return (
    next.tokens.some(endsSentence) ||
    UNFINISHED_TURN.matchBefore(previous) !== null ||
    RESUMED_TURN.matchAt(next, 0) !== null
  );
}

/** Joins the consecutive turns of one side, because a recognizer also ends a turn at a pause. */
export function mergeTurns(transcript: TranscriptTurn[], language: Language): Utterance[] {
  const turns = transcript
    .map((turn, turnIndex) => tokenizeTurn(turn, turnIndex, language))
    .filter(({ tokens }) => tokens.length > 0)
    .filter(
      (turn, index, spokenTurns) =>
        !isBackChannel(turn, spokenTurns[index - 1], spokenTurns[index + 1]),
    );
  const utterances: Utterance[] = [];
  for (const { side, tokens } of turns) {
    let utterance = utterances.at(-1);
    if (utterance?.side !== side) {
      utterance = createUtterance(side, language, utterance);
      utterances.push(utterance);
    }
    for (const token of tokens) appendToken(utterance.tokens, token);
    utterance.isPunctuated ||= tokens.some(endsSentence);
  }
  return utterances;
}
