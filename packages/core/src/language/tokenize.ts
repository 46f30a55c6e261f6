import type { Language } from '../documents';
import { annotateNumbers } from './numbers';
import type { Token } from './Token';
import { getFilterKey } from './wordFilter';
import { expandContraction, normalizeWord } from './words';

const LETTER = 'a-zà-öø-žșț';
/** Decomposed text spells "ë" as a letter and one of these marks. */
const COMBINING_MARK = String.raw`\u0300-\u036f`;
const LEXEME = new RegExp(
  [
    String.raw`[ap]\.m\b`,
    String.raw`\d+(?:[.,:]\d+)?(?:(?:st|nd|rd|th|e|de|ste)\b)?`,
    String.raw`[${LETTER}][${COMBINING_MARK}${LETTER}\d]*(?:['’@.-][${COMBINING_MARK}${LETTER}\d]+)*`,
    '[€$£%]',
  ].join('|'),
  'gi',
);

/** A hyphen after one of these words separates two tokens: "thirty-two", "mid-March". */
const SEPARATING_HYPHEN =
  /\b(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|\w{3,5}teen|twelve|ten|one|two|three|four|five|six|seven|eight|nine|mid|half)-/gi;

const SHARED_FILLERS = ['uh', 'uhh', 'uhm', 'um', 'umm', 'eh', 'ehh', 'ehm', 'hm', 'hmm', 'mm'];
const FILLERS = {
  en: new Set([...SHARED_FILLERS, 'er', 'erm']),
  nl: new Set([...SHARED_FILLERS, 'euh', 'euhm', 'eeh']),
};

const ABBREVIATIONS = new Set(['mr', 'mrs', 'ms', 'dr', 'dhr', 'mevr', 'st', 'ca', 'approx']);

function parsePunctuation(separator: string): Token['punctuation'] {
  if (separator.includes('?')) return '?';
  if (/\.\.|…/.test(separator)) return ',';
  if (/[.!;\n]/.test(separator)) return '.';
  return /[,:–—]| - /.test(separator) ? ',' : '';
}

function isMeridiem(word: string): boolean {
  return word === 'a.m' || word === 'p.m';
}

/** Returns true when the period after `word` does not end a sentence. */
function isAbbreviation(word: string, nextText: string): boolean {
  if (isMeridiem(word)) return nextText !== '' && !/^[A-Z]/.test(nextText);
  return ABBREVIATIONS.has(word);
}

/** Returns true for the second period in "1234.56.782". */
function isDigitSeparator(text: string, offset: number): boolean {
  return text[offset] === '.' && /^\d\.\d$/.test(text.slice(offset - 1, offset + 2));
}

function getMatchedForm(text: string): string {
  // "Tuesday's run" names Tuesday.
  const word = normalizeWord(text.includes("'") ? text.replace(/(day|tomorrow)'s$/i, '$1') : text);
  return isMeridiem(word) ? word.replace('.', '') : word;
}

/**
 * Splits `text` into tokens. Punctuated and raw recognizer text give the same words: fillers are
 * dropped, contractions are spelled out, and each number is one token with a `value`.
 */
export function tokenize(text: string, language: Language): Token[] {
  const matches = [...text.replace(SEPARATING_HYPHEN, '$1 ').matchAll(LEXEME)];
  const tokens: Token[] = [];
  matches.forEach((match, index) => {
    const startOffset = match.index;
    const endOffset = startOffset + match[0].length;
    const nextMatch = matches[index + 1];
    const lexeme = normalizeWord(match[0]);
    if (!FILLERS[language].has(lexeme)) {
      for (const part of expandContraction(match[0], nextMatch?.[0])) {
        // Most parts are already normalized, and skip a second normalization.
        const word = part === lexeme && !isMeridiem(lexeme) ? lexeme : getMatchedForm(part);
        tokens.push({
          text: part,
          word,
          filterKey: getFilterKey(word),
          startOffset,
          endOffset,
          punctuation: '',
          // Tokens with the same keys share one object shape, which keeps property reads fast.
          value: undefined,
          isOrdinal: undefined,
        });
      }
    }
    const separator = text.slice(endOffset, nextMatch?.index);
    if (separator === ' ') return;
    const ignoresPeriod =
      isAbbreviation(lexeme, nextMatch?.[0] ?? '') || isDigitSeparator(text, endOffset);
    const punctuation = parsePunctuation(ignoresPeriod ? separator.replace('.', '') : separator);
    const lastToken = tokens.at(-1);
    if (lastToken && punctuation !== '' && ['', ','].includes(lastToken.punctuation)) {
      lastToken.punctuation = punctuation;
    }
  });
  return annotateNumbers(tokens, language);
}
