import type { Language } from '../../documents';
import {
  compilePhrases,
  findPhrase,
  findPhrases,
  matchPhraseAt,
  type PhraseSet,
  type TokenRange,
} from '../../language';
import type { Segment } from '../conversation/Conversation';

const MAX_LOOKBEHIND_LENGTH = 10;

/**
 * The ways to say one thing in each language, in the notation of `compilePhrases`.
 * Phrases compile on first use, so importing the summarizer does not delay the app's start.
 */
export class Vocabulary {
  // Two fields, because a lookup by language is slow on a path that runs for every token.
  private englishPhrases: PhraseSet | null = null;
  private dutchPhrases: PhraseSet | null = null;
  private readonly finalPhrases: Partial<Record<Language, PhraseSet>> = {};

  constructor(private readonly patterns: Record<Language, string>) {}

  occursIn(segment: Segment): boolean {
    return this.findFirst(segment) !== null;
  }

  findFirst(segment: Segment, fromIndex = 0): TokenRange | null {
    return findPhrase(segment.tokens, this.getPhrases(segment.language), fromIndex);
  }

  findAll(segment: Segment): TokenRange[] {
    return findPhrases(segment.tokens, this.getPhrases(segment.language));
  }

  /** Returns the longest phrase that starts at token `start`. */
  matchAt(segment: Segment, start: number): TokenRange | null {
    return matchPhraseAt(segment.tokens, this.getPhrases(segment.language), start);
  }

  /** Returns the longest phrase that ends just before token `end`. */
  matchBefore({ tokens, language }: Segment, end = tokens.length): TokenRange | null {
    const phrases = (this.finalPhrases[language] ??= compilePhrases(
      `(${this.patterns[language]}) $`,
    ));
    const windowStart = Math.max(0, end - MAX_LOOKBEHIND_LENGTH);
    const match = findPhrase(tokens.slice(windowStart, end), phrases);
    return match && { start: windowStart + match.start, end };
  }

  /** Returns the index after the consecutive phrases that start at token `start`. */
  skipForward(segment: Segment, start: number): number {
    let index = start;
    for (let match = this.matchAt(segment, index); match; match = this.matchAt(segment, index)) {
      index = match.end;
    }
    return index;
  }

  /** Returns the start of the consecutive phrases that end before token `end`, at least `limit`. */
  skipBackward(segment: Segment, end: number, limit = 0): number {
    let index = end;
    while (index > limit) {
      const match = this.matchBefore(segment, index);
      if (!match) break;
      index = Math.max(limit, match.start);
    }
    return index;
  }

  getPhrases(language: Language): PhraseSet {
    switch (language) {
      case 'en':
        return (this.englishPhrases ??= compilePhrases(this.patterns.en));
      case 'nl':
        return (this.dutchPhrases ??= compilePhrases(this.patterns.nl));
    }
  }
}
