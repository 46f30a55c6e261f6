import type { Language } from '../../documents';
import { replaceWord, type TokenRange } from '../../language';
import { isName } from '../../language/isName';
import type { Segment, SourceToken } from '../conversation/Conversation';
import { isContentWord, isInRanges, sliceSegment } from '../conversation/segments';
import { MEETING_NAME } from '../vocabulary/meetings';
import { DELIVERABLE } from '../vocabulary/nouns';
import { AMBIGUOUS_TERM, SENSITIVE_TERM } from '../vocabulary/sensitiveTerms';
import type { Vocabulary } from '../vocabulary/Vocabulary';
import { COMPOUND_PARTS, TRADE_NOUN, WORK_TERM, WORKPLACE_LEAD_IN } from '../vocabulary/workTerms';
import { isOrdinaryWord, listCompoundHeads, listCompoundParts } from './lexicon';
import { hasWorkWord } from './workWords';

/** Nouns that still say what a task is about without their modifiers. */
const COMPOUND_HEADS = [DELIVERABLE, MEETING_NAME];
const PHRASE_HEADS = [...COMPOUND_HEADS, WORK_TERM];

/** Returns the run of content words around token `index`. */
function expandToPhrase(words: Segment, index: number): TokenRange {
  let start = index;
  let end = index + 1;
  while (isContentWord(words, start - 1)) start -= 1;
  while (isContentWord(words, end)) end += 1;
  return { start, end };
}

function respellToken(token: SourceToken, text: string): SourceToken {
  return { ...replaceWord(token, text), text };
}

/**
 * Returns true for a compound with a word of work and no ambiguous part. Two ordinary parts are not
 * enough, because they can form a private word, such as "bankslapen".
 */
function isWorkCompound(token: SourceToken, language: Language): boolean {
  const parts = listCompoundParts(token.word, language);
  const createSegment = (part: string): Segment => ({
    tokens: [respellToken(token, part)],
    language,
  });
  return (
    parts.some((part) => COMPOUND_PARTS.has(part) || hasWorkWord(createSegment(part))) &&
    !parts
      // An "s" can link the parts: "uitkering|s|brief".
      .flatMap((part) => [part, part.replace(/s$/, '')])
      .some((part) => AMBIGUOUS_TERM.occursIn(createSegment(part)))
  );
}

function isUnknownWord(words: Segment, index: number): boolean {
  const { language } = words;
  const token = words.tokens[index];
  if (!token?.isContentWord || !/^[a-z]+$/.test(token.word)) return false;
  if (isOrdinaryWord(token.word, language) || isWorkCompound(token, language)) return false;
  // A sensitive term has its own rules, which keep a hospital that is a workplace.
  if (SENSITIVE_TERM.matchAt(words, index)) return false;
  const phrase = expandToPhrase(words, index);
  // Without capitals, nothing shows where a name of several words ends.
  if (WORKPLACE_LEAD_IN.matchBefore(words, isName(token) ? phrase.start : index)) return false;
  return !TRADE_NOUN.occursIn(sliceSegment(words, index, phrase.end));
}

/**
 * Returns the indexes of the words that are not known to be harmless: those outside the lexicon,
 * and those in AMBIGUOUS_TERM. They cover what the lists of sensitive terms lack.
 */
export function listUnsafeIndexes(words: Segment): number[] {
  const ambiguousTerms = AMBIGUOUS_TERM.findAll(words);
  return [...words.tokens.keys()].filter(
    (index) => isInRanges(index, ambiguousTerms) || isUnknownWord(words, index),
  );
}

function startsWithSafeNoun(words: Segment, vocabularies: Vocabulary[]): boolean {
  return (
    vocabularies.some((nouns) => nouns.matchAt(words, 0)) && listUnsafeIndexes(words).length === 0
  );
}

/** Returns the noun of work at the end of the unsafe first word of `phrase`, or after that word. */
function findSafeHead(phrase: Segment): Segment | undefined {
  const {
    tokens: [first, ...rest],
    language,
  } = phrase;
  if (!first) return undefined;
  // A longer head can start inside the modifier: "spira|altijden".
  const compoundHead = listCompoundHeads(first.word, language)
    .map((head) => ({ tokens: [respellToken(first, head), ...rest], language }))
    .findLast((head) => startsWithSafeNoun(head, COMPOUND_HEADS));
  return (
    compoundHead ??
    rest
      .map((_, index) => sliceSegment(phrase, index + 1))
      .find((head) => startsWithSafeNoun(head, PHRASE_HEADS))
  );
}

/** Makes a final "a" or "an" in `tokens` agree with `head`. */
function adjustArticle(tokens: SourceToken[], head: Segment): SourceToken[] {
  const article = tokens.at(-1);
  if (!article || !/^an?$/.test(article.word)) return tokens;
  const startsWithVowel = /^[aeio]/.test(head.tokens[0]?.word ?? '');
  return [...tokens.slice(0, -1), respellToken(article, startsWithVowel ? 'an' : 'a')];
}

/** Reduces "Optegra letter" to "letter", and "dotterschema" to "schema". Skips `safeTokens`. */
export function removeUnsafeModifiers(words: Segment, safeTokens: SourceToken[] = []): Segment {
  const { tokens, language } = words;
  for (const index of listUnsafeIndexes(words)) {
    const token = tokens[index];
    if (!token?.isContentWord || safeTokens.includes(token)) continue;
    const { start, end } = expandToPhrase(words, index);
    const head = findSafeHead(sliceSegment(words, index, end));
    if (!head) continue;
    const leadIn = adjustArticle(tokens.slice(0, start), head);
    const remainingTokens = [...leadIn, ...head.tokens, ...tokens.slice(end)];
    return removeUnsafeModifiers({ tokens: remainingTokens, language }, safeTokens);
  }
  return words;
}
