import { contradictsDisclosure, isSentence } from './deception';
import { normalizeText } from './text';

const MAX_NAME_WORD_COUNT = 7;

/** Starts a remark or a second sentence: "Mila (forklift)", "Acme. Just kidding". */
const NAME_END = /[([{<"“?:;|\n]| [-–—/] |\.{2,}|(\p{L}{5})[.!]\s/u;

function removeRemark(name: string): string {
  const match = NAME_END.exec(name);
  return match === null ? name : name.slice(0, match.index) + (match[1] ?? '');
}

/**
 * Returns the part of `name` that is safe to speak inside a fixed sentence, or `fallback` when it
 * holds no name or would add a claim of its own.
 */
export function getSpokenName(name: string, fallback: string): string {
  const spokenName = removeRemark(normalizeText(name).replace(/^[^\p{L}\p{N}']+/u, ''))
    .replace(/[^\p{L}\p{M}\p{N}&@+.,'’-]+/gu, ' ')
    .replace(/[ .,]+$/, '');
  const words = spokenName.split(/[ .,-]+/);
  // An initial is not a word of a sentence.
  const wordCount = words.filter((word) => word.length > 1).length;
  const isName =
    wordCount <= MAX_NAME_WORD_COUNT &&
    /\p{L}/u.test(spokenName) &&
    !isSentence(words.join(' ')) &&
    !contradictsDisclosure(words.join(' '));
  return isName ? spokenName : fallback;
}
