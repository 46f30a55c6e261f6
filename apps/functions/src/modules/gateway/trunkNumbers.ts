import { type CountryCode, normalizePhoneNumber } from '@callega/core/contacts';
import { phoneNumberSchema } from '@callega/core/documents';
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/max';

// Trunks send the same number as +31201234567, 0031201234567, 31201234567 or 0201234567.

/** Reads `input` as a number that starts with its country code. */
export function parseInternationalNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input.trim().replace(/^(\+|00)?/, '+'));
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns every E.164 number that `input` is the national format of, in any country. */
export function listNationalInterpretations(input: string): string[] {
  const phoneNumbers = getCountries().map((country) => normalizePhoneNumber(input, country));
  return [...new Set(phoneNumbers)].filter((phoneNumber) => phoneNumber !== null);
}

/** Returns the caller's number in E.164 format, or null when it was withheld. */
export function parseCallerNumber(input: string, defaultCountry: CountryCode): string | null {
  const validNumber =
    parseInternationalNumber(input) ?? normalizePhoneNumber(input, defaultCountry);
  // A number range that is newer than libphonenumber's metadata is not a withheld number.
  return validNumber ?? phoneNumberSchema.safeParse(input).data ?? null;
}
