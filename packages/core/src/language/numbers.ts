import type { Language } from '../documents';
import { replaceWord, type Token } from './Token';

type NumberValue = Required<Pick<Token, 'value' | 'isOrdinal'>>;

/** Each list holds 1 to 19, then the tens from 20. */
const NUMBER_WORDS = {
  en: {
    cardinals: `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty
      ninety hundred`,
    ordinals: `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
      thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
      thirtieth`,
  },
  nl: {
    cardinals: `een twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien
      vijftien zestien zeventien achttien negentien twintig dertig veertig vijftig zestig zeventig
      tachtig negentig honderd`,
    ordinals: `eerste tweede derde vierde vijfde zesde zevende achtste negende tiende elfde twaalfde
      dertiende veertiende vijftiende zestiende zeventiende achttiende negentiende twintigste
      dertigste`,
  },
};

const DIGITS = /^(\d+)(?:[.,](\d+))?(st|nd|rd|th|e|de|ste)?$/;

function isUnit(value: number | undefined): value is number {
  return value !== undefined && value >= 1 && value <= 9;
}

function isTens(value: number | undefined): value is number {
  return value !== undefined && value >= 20 && value <= 90 && value % 10 === 0;
}

function listNumberWords(words: string, isOrdinal: boolean): [string, NumberValue][] {
  return words
    .split(/\s+/)
    .map((word, index) => [word, { value: index < 20 ? index + 1 : (index - 17) * 10, isOrdinal }]);
}

/** Adds "twintigtal", which is about twenty, and "zevenendertigenhalf". */
function addDutchDerivations(table: Map<string, NumberValue>): void {
  for (const [word, number] of [...table].filter(([, { isOrdinal }]) => !isOrdinal)) {
    const withHalf = { ...number, value: number.value + 0.5 };
    table
      .set(`${word}tal`, number)
      .set(`${word}enhalf`, withHalf)
      .set(`${word}eneenhalf`, withHalf);
  }
}

function createNumberTable(language: Language): Map<string, NumberValue> {
  const cardinals = listNumberWords(NUMBER_WORDS[language].cardinals, false);
  const entries = [...cardinals, ...listNumberWords(NUMBER_WORDS[language].ordinals, true)];
  const table = new Map(entries);
  for (const [tensWord, tens] of entries.filter(([, { value }]) => isTens(value))) {
    for (const [unitWord, unit] of cardinals.slice(0, 9)) {
      const word = language === 'nl' ? `${unitWord}en${tensWord}` : `${tensWord}${unitWord}`;
      table.set(word, { ...tens, value: tens.value + unit.value });
    }
  }
  if (language === 'nl') addDutchDerivations(table);
  return table.set(language === 'nl' ? 'dozijn' : 'dozen', { value: 12, isOrdinal: false });
}

const NUMBER_TABLES = { en: createNumberTable('en'), nl: createNumberTable('nl') };

function parseNumber(word: string, language: Language): NumberValue | undefined {
  const digits = DIGITS.exec(word);
  if (!digits) return NUMBER_TABLES[language].get(word);
  const [, whole = '', fraction = '', ordinalSuffix] = digits;
  // Three digits follow a thousands separator; fewer follow a decimal separator.
  const value = Number(fraction.length === 3 ? whole + fraction : `${whole}.${fraction}`);
  return { value, isOrdinal: ordinalSuffix !== undefined };
}

/** Parses a number spelled as several words: "thirty two", "twenty first", "twee en dertig". */
function parseCompoundNumber(parts: Token[], language: Language): NumberValue | undefined {
  if (parts.slice(0, -1).some((part) => part.punctuation !== '')) return undefined;
  const table = NUMBER_TABLES[language];
  if (language === 'nl') {
    return parts[1]?.word === 'en' ? table.get(parts.map(({ word }) => word).join('')) : undefined;
  }
  const [tens, unit] = parts.map(({ word }) => table.get(word));
  if (!isTens(tens?.value) || tens.isOrdinal || !isUnit(unit?.value)) return undefined;
  return { value: tens.value + unit.value, isOrdinal: unit.isOrdinal };
}

/** Sets `value` on numbers and joins the words of one number into one token. */
export function annotateNumbers(tokens: Token[], language: Language): Token[] {
  const compoundLength = language === 'nl' ? 3 : 2;
  const result: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const number = parseNumber(token.word, language);
    if (!number) {
      result.push(token);
      return;
    }
    const parts = tokens.slice(index, index + compoundLength);
    const compound = parseCompoundNumber(parts, language);
    if (compound) {
      const { endOffset, punctuation } = parts.at(-1) ?? token;
      const text = parts.map((part) => part.text).join(' ');
      const word = parts.map((part) => part.word).join('');
      result.push({ ...replaceWord(token, word), text, endOffset, punctuation, ...compound });
      nextIndex = index + compoundLength;
    } else {
      // Without accents, Dutch "een" is the article.
      result.push(token.text.toLowerCase() !== 'een' ? { ...token, ...number } : token);
    }
  });
  return result;
}
