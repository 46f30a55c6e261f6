import type { TranscriptSpan } from '../../documents';
import { replaceWord, type TokenRange } from '../../language';
import type { Clause, Segment, Side, Utterance } from './Conversation';

const EDGE_CLAUSE_COUNT = 4;

export function sliceSegment({ tokens, language }: Segment, start: number, end?: number): Segment {
  return { tokens: tokens.slice(start, end), language };
}

export function concatSegments(first: Segment, ...others: Segment[]): Segment {
  return {
    tokens: first.tokens.concat(...others.map(({ tokens }) => tokens)),
    language: first.language,
  };
}

export function isInRanges(index: number, ranges: TokenRange[]): boolean {
  return ranges.some(({ start, end }) => index >= start && index < end);
}

export function overlapsRanges(range: TokenRange, ranges: TokenRange[]): boolean {
  return ranges.some(({ start, end }) => range.start < end && start < range.end);
}

export function removeRanges({ tokens, language }: Segment, ranges: TokenRange[]): Segment {
  if (ranges.length === 0) return { tokens, language };
  return { tokens: tokens.filter((_, index) => !isInRanges(index, ranges)), language };
}

export function isContentWord(segment: Segment, index: number): boolean {
  return index >= 0 && segment.tokens[index]?.isContentWord === true;
}

export function listContentWords(segment: Segment): string[] {
  return segment.tokens.filter((_, index) => isContentWord(segment, index)).map(({ word }) => word);
}

export function joinTokens({ tokens }: Segment): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** Returns the clause `offset` positions away in the same utterance. */
export function getSiblingClause(clause: Clause, offset: number): Clause | undefined {
  return listSiblingClauses(clause, offset, offset)[0];
}

/** Returns the clauses of the same utterance from `firstOffset` to `lastOffset`, both included. */
export function listSiblingClauses(
  clause: Clause,
  firstOffset: number,
  lastOffset: number,
): Clause[] {
  const { clauses } = clause.utterance;
  const position = clause.index - (clauses[0]?.index ?? 0);
  return clauses.slice(Math.max(0, position + firstOffset), Math.max(0, position + lastOffset + 1));
}

/** Returns the clauses in which an utterance responds to the one before it. */
export function listOpeningClauses(utterance: Utterance | undefined): Clause[] {
  return utterance?.clauses.slice(0, EDGE_CLAUSE_COUNT) ?? [];
}

/** Returns the clauses of an utterance that the next one responds to. */
export function listClosingClauses(utterance: Utterance | undefined): Clause[] {
  return utterance?.clauses.slice(-EDGE_CLAUSE_COUNT) ?? [];
}

/** Returns the span of the sentence around token `tokenIndex`, limited to that token's turn. */
export function getSentenceSpan(clause: Clause, tokenIndex = 0): TranscriptSpan {
  const anchor = clause.tokens[tokenIndex];
  if (!anchor) throw new RangeError(`tokenIndex ${tokenIndex} is outside the clause`);
  const tokens = clause.sentence.tokens.filter(({ turnIndex }) => turnIndex === anchor.turnIndex);
  return {
    turnIndex: anchor.turnIndex,
    startOffset: (tokens[0] ?? anchor).startOffset,
    endOffset: (tokens.at(-1) ?? anchor).endOffset,
    startMs: anchor.turnStartMs,
  };
}

/** Puts one token that reads `text` in the place of `range`. It matches no vocabulary. */
export function replaceRange(
  { tokens, language }: Segment,
  range: TokenRange,
  text: string,
): Segment {
  const replacement = tokens
    .slice(range.start, range.start + 1)
    .map((token) => ({ ...replaceWord(token, ''), text, value: undefined, isContentWord: true }));
  return {
    tokens: [...tokens.slice(0, range.start), ...replacement, ...tokens.slice(range.end)],
    language,
  };
}

export function getOtherSide(side: Side): Side {
  return side === 'user' ? 'remote' : 'user';
}

export function getUtteranceDistance(earlier: Clause, later: Clause): number {
  return later.utterance.index - earlier.utterance.index;
}
