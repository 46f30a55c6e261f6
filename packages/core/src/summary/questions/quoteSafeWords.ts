import type { Segment } from '../conversation/Conversation';
import { listContentWords, replaceRange, sliceSegment } from '../conversation/segments';
import { formatPhrase } from '../text/formatting';
import { listUnsafeIndexes } from '../text/unsafeWords';
import { hasWorkWord } from '../text/workWords';
import { CIRCUMSTANCE_START } from '../vocabulary/privateMatters';

const OMISSION_MARK = '[…]';

/** Masks a clause such as "if I get sent down", which is about a person and not about work. */
function maskCircumstance(words: Segment): Segment {
  const leadIn = CIRCUMSTANCE_START.findAll(words).find(({ end }) => {
    const circumstance = sliceSegment(words, end);
    return listContentWords(circumstance).length > 0 && !hasWorkWord(circumstance);
  });
  if (!leadIn) return words;
  return replaceRange(words, { start: leadIn.end, end: words.tokens.length }, OMISSION_MARK);
}

function maskUnsafeWords(words: Segment): Segment {
  return listUnsafeIndexes(words).reduce(
    (segment, start) => replaceRange(segment, { start, end: start + 1 }, OMISSION_MARK),
    words,
  );
}

/** Spells `words` with one OMISSION_MARK for each run of words that could be private. */
export function quoteSafeWords(words: Segment): string {
  const { tokens, language } = maskUnsafeWords(maskCircumstance(words));
  const distinctTokens = tokens.filter(
    ({ text }, index) => text !== OMISSION_MARK || tokens[index - 1]?.text !== OMISSION_MARK,
  );
  return formatPhrase({ tokens: distinctTokens, language });
}
