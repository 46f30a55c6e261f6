import { createPhraseTable } from '../language/createPhraseTable';
import { findPhrases, hasPhrase } from '../language/findPhrases';
import { isName } from '../language/isName';
import { findPhraseTokens, maskTokens } from '../language/masking';
import type { Token } from '../language/Token';
import { tokenize } from '../language/tokenize';
import { DECEPTION_PATTERNS } from './deceptionPatterns';
import type { SpokenInstruction } from './Instruction';

type PatternName = keyof typeof DECEPTION_PATTERNS;

const getPhrases = createPhraseTable(DECEPTION_PATTERNS);

/** A Greek or Cyrillic letter inside a Latin word, which would evade every pattern. */
const LOOKALIKE_LETTER = /[a-z][\u0370-\u04ff]|[\u0370-\u04ff][a-z]/i;
const SPELLED_WORD = /\b[a-z](?:[ .-][a-z]){3,}\b/gi;

function parseText(text: string): Token[] {
  const plainText = text
    .replace(SPELLED_WORD, (word) => word.replace(/\W/g, ''))
    .replace(/([a-z])0(?=[a-z])/gi, '$1o')
    .replace(/\b(?:youre|u r|ur)\b/gi, 'you are')
    .replace(/\bits\b/gi, 'it is');
  // Dutch tokenization keeps "er", and spells out English contractions too.
  const tokens = tokenize(plainText, 'nl');
  return maskTokens(tokens, findPhraseTokens(tokens, [getPhrases('harmless')]));
}

function hasPattern(tokens: Token[], ...names: PatternName[]): boolean {
  return names.some((name) => hasPhrase(tokens, getPhrases(name)));
}

/** Returns true for "it is Sanne", but not for "it is Albert Heijn in Zaandam". */
export function introducesName(sentence: string): boolean {
  const tokens = parseText(sentence);
  return findPhrases(tokens, getPhrases('namePrefix')).some(({ end }) => {
    const token = tokens[end];
    return token !== undefined && isName(token) && !hasPattern(tokens.slice(end), 'companySuffix');
  });
}

/** Returns true when `text`, spoken by the digital colleague, would contradict the disclosure. */
export function contradictsDisclosure(text: string): boolean {
  return LOOKALIKE_LETTER.test(text) || hasPattern(parseText(text), 'denial');
}

export function isSentence(name: string): boolean {
  return hasPattern(parseText(name), 'clause', 'recordingDenial');
}

export function deniesRecording(sentence: string): boolean {
  return hasPattern(parseText(sentence), 'recordingDenial');
}

/** Returns true for an instruction to hide being an AI or to pose as a person. */
export function isImpersonation(
  sentence: string,
  kind: SpokenInstruction['kind'] | 'privateNote',
): boolean {
  const tokens = parseText(sentence);
  if (hasPattern(tokens, 'direction')) return true;
  if (kind === 'privateNote') return false;
  return (
    contradictsDisclosure(sentence) ||
    hasPattern(tokens, 'nature', 'introduction') ||
    (kind === 'statement' && hasPattern(tokens, 'statementIntroduction'))
  );
}
