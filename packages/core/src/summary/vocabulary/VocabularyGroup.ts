import type { Language } from '../../documents';
import { matchPhraseAt, mergePhraseSets, type PhraseSet, type TokenRange } from '../../language';
import type { Segment } from '../conversation/Conversation';
import type { Vocabulary } from './Vocabulary';

interface GroupMatch<Item> {
  item: Item;
  range: TokenRange;
}

/**
 * Items that each have a vocabulary and are always searched together. One pass finds the tokens at
 * which any of them matches, and each item is tried only there.
 */
export class VocabularyGroup<Item> {
  private readonly mergedPhrases = new Map<Language, PhraseSet>();

  constructor(
    private readonly items: Item[],
    private readonly getVocabulary: (item: Item) => Vocabulary,
  ) {}

  /** Returns the first item with a phrase that starts at token `start`. */
  matchAt(segment: Segment, start: number): GroupMatch<Item> | null {
    if (!matchPhraseAt(segment.tokens, this.getMergedPhrases(segment.language), start)) return null;
    return this.matchItems(segment, [start])[0] ?? null;
  }

  /** Returns the leftmost match of each item that occurs, in the order of the items. */
  findFirstMatches(segment: Segment): GroupMatch<Item>[] {
    const { tokens, language } = segment;
    const phrases = this.getMergedPhrases(language);
    const starts: number[] = [];
    for (let start = 0; start < tokens.length; start += 1) {
      if (matchPhraseAt(tokens, phrases, start)) starts.push(start);
    }
    return this.matchItems(segment, starts);
  }

  private matchItems({ tokens, language }: Segment, starts: number[]): GroupMatch<Item>[] {
    if (starts.length === 0) return [];
    const matches: GroupMatch<Item>[] = [];
    for (const item of this.items) {
      const phrases = this.getVocabulary(item).getPhrases(language);
      let range: TokenRange | null = null;
      for (const start of starts) range ??= matchPhraseAt(tokens, phrases, start);
      if (range) matches.push({ item, range });
    }
    return matches;
  }

  private getMergedPhrases(language: Language): PhraseSet {
    let phrases = this.mergedPhrases.get(language);
    if (!phrases) {
      phrases = mergePhraseSets(
        this.items.map((item) => this.getVocabulary(item).getPhrases(language)),
      );
      this.mergedPhrases.set(language, phrases);
    }
    return phrases;
  }
}
