import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js/max';

import type { Contact } from '../documents';
import { normalizeSearchText } from './searchKey';

/** A phone number or a part of one, with the separators that people type between digits. */
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s().-]*/g;

/** Replaces a leading "00" or "0" with the start of the E.164 form that search keys hold. */
function convertToInternational(digits: string, defaultCountry: CountryCode): string {
  return digits.replace(/^00/, '+').replace(/^0/, `+${getCountryCallingCode(defaultCountry)}`);
}

/** Returns the contacts whose name, company or numbers contain every term of `query`. */
export function searchContacts<Item extends Pick<Contact, 'searchKey'>>(
  contacts: readonly Item[],
  query: string,
  defaultCountry: CountryCode,
): readonly Item[] {
  const words = normalizeSearchText(query.replace(PHONE_NUMBER_PATTERN, ' ')).match(/\S+/g) ?? [];
  let matches = contacts;
  for (const word of words) {
    matches = matches.filter(({ searchKey }) => searchKey.includes(word));
  }
  for (const input of query.match(PHONE_NUMBER_PATTERN) ?? []) {
    const digits = input.replace('(0)', '').replace(/[^+\d]/g, '');
    const internationalDigits = convertToInternational(digits, defaultCountry);
    matches = matches.filter(
      ({ searchKey }) => searchKey.includes(internationalDigits) || searchKey.includes(digits),
    );
  }
  return matches;
}
