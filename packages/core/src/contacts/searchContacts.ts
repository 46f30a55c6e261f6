import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js/max';

import type { Contact } from '../documents';
import { normalizeSearchText } from './searchKey';

/** A phone number or a part of one, with the separators that people type between digits. */
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().-]*/g;

/** Returns the forms in which a typed part of a number can occur in a search key. */
function getNumberVariants(input: string, defaultCountry: CountryCode): string[] {
  const digits = input.replace('(0)', '').replace(/[^+\d]/g, '');
  if (digits.startsWith('00')) return [digits, `+${digits.slice(2)}`];
  if (digits.startsWith('0')) {
    return [digits, `+${getCountryCallingCode(defaultCountry)}${digits.slice(1)}`];
  }
  return [digits];
}

/** Returns the contacts whose name, company or numbers contain every term of `query`. */
export function searchContacts<Item extends Pick<Contact, 'searchKey'>>(
  contacts: readonly Item[],
  query: string,
  defaultCountry: CountryCode,
): Item[] {
  const words = normalizeSearchText(query.replace(PHONE_NUMBER_PATTERN, ' ')).split(' ');
  const numbers = (query.match(PHONE_NUMBER_PATTERN) ?? []).map((input) =>
    getNumberVariants(input, defaultCountry),
  );
  return contacts.filter(({ searchKey }) => {
    const isInKey = (term: string): boolean => searchKey.includes(term);
    return words.every(isInKey) && numbers.every((variants) => variants.some(isInKey));
  });
}
