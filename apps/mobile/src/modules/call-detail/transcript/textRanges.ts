import { normalizeSearchText } from '@callega/core/contacts';

export interface TextRange {
  startOffset: number;
  endOffset: number;
}

interface TextSegment {
  text: string;
  isEvidence: boolean;
  isMatch: boolean;
}

/** Removes case and accents without changing the length, so that offsets stay valid. */
function foldText(text: string): string {
  return text
    .replace(/[\u00C0-\u024F]/g, (letter) => normalizeSearchText(letter)[0] ?? letter)
    .replace(/’/g, "'")
    .toLowerCase();
}

export function findMatchRanges(text: string, query: string): TextRange[] {
  const foldedQuery = foldText(query.trim().replace(/\s+/g, ' '));
  if (foldedQuery === '') return [];
  const foldedText = foldText(text);
  const ranges: TextRange[] = [];
  let startOffset = foldedText.indexOf(foldedQuery);
  while (startOffset !== -1) {
    const endOffset = startOffset + foldedQuery.length;
    ranges.push({ startOffset, endOffset });
    startOffset = foldedText.indexOf(foldedQuery, endOffset);
  }
  return ranges;
}

function isInRanges(offset: number, ranges: readonly TextRange[]): boolean {
  return ranges.some((range) => range.startOffset <= offset && offset < range.endOffset);
}

/** Splits `text` at each range boundary. Ranges may overlap. */
export function splitIntoSegments(
  text: string,
  evidenceRanges: readonly TextRange[],
  matchRanges: readonly TextRange[],
): TextSegment[] {
  const boundaries = [...evidenceRanges, ...matchRanges].flatMap((range) => [
    range.startOffset,
    range.endOffset,
  ]);
  const startOffsets = [...new Set([0, ...boundaries])]
    .filter((offset) => offset < text.length)
    .sort((left, right) => left - right);
  return startOffsets.map((startOffset, index) => ({
    text: text.slice(startOffset, startOffsets[index + 1]),
    isEvidence: isInRanges(startOffset, evidenceRanges),
    isMatch: isInRanges(startOffset, matchRanges),
  }));
}
