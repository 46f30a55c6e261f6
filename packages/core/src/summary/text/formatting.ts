import type { Language } from '../../documents';
import { capitalize, MONTH_NAMES, WEEKDAY_NAMES } from '../../language';
import type { Segment } from '../conversation/Conversation';
import { isContentWord } from '../conversation/segments';

const SHARED_ACRONYMS = 'vog vca id iban hr adr bhv ehbo haccp cnc uwv pdf kvk ai'.split(' ');
const ACRONYMS = { en: new Set([...SHARED_ACRONYMS, 'cv', 'i']), nl: new Set(SHARED_ACRONYMS) };
const ENGLISH_PROPER_NOUNS = new Set([
  ...MONTH_NAMES.en,
  ...WEEKDAY_NAMES.en,
  'easter',
  'christmas',
  'dutch',
  'english',
]);

export function decapitalize(text: string): string {
  const [firstWord = ''] = text.toLowerCase().split(/s?\b/, 1);
  return ENGLISH_PROPER_NOUNS.has(firstWord) ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

/** Formats YYYY-MM-DD as "1 February". */
export function formatDate(localDate: string, language: Language): string {
  const [, month = 1, day] = localDate.split('-').map(Number);
  const monthName = MONTH_NAMES[language][month - 1] ?? '';
  return `${day} ${language === 'en' ? capitalize(monthName) : monthName}`;
}

export function joinList(items: string[], conjunction: string): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Shortens `text` at a space to at most `maxLength` characters. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1);
  return `${head.replace(/[\s,:]+\S*$/, '')}…`;
}

/** Spells tokens as they are written inside a sentence, whatever case the recognizer gave them. */
export function formatPhrase(segment: Segment): string {
  const { tokens, language } = segment;
  const words = tokens.map(({ text, word }, index) => {
    if (ACRONYMS[language].has(word)) return word.toUpperCase();
    const isModalMay = word === 'may' && index < tokens.length - 1;
    if (language === 'en' && ENGLISH_PROPER_NOUNS.has(word) && !isModalMay) return capitalize(text);
    return isContentWord(segment, index) ? text : text.toLowerCase();
  });
  return words
    .join(' ')
    .replace(/(^| )s (?=\w+s\b)/g, "$1's ")
    .replaceAll('can not', 'cannot');
}
