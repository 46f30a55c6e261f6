import type { Contact } from '../documents';

/** Letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Lowercases `text`, removes accents and apostrophes, and replaces punctuation with spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '')
    .replace(/[łøđıßæœ]/g, (letter) => ASCII_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns the normalized name and company, each without spaces, followed by the E.164 numbers. */
export function createSearchKey(contact: Pick<Contact, 'name' | 'company' | 'phones'>): string {
  const normalizedTexts = [contact.name, contact.company ?? ''].map((text) =>
    normalizeSearchText(text).replaceAll(' ', ''),
  );
  return [...normalizedTexts, ...contact.phones].join(' ');
}
