import {
  type CountryCode,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

export type { CountryCode };

/** Numbers that mobile phones treat as emergency calls (3GPP TS 22.101, section 10.1.1). */
const EMERGENCY_NUMBERS = new Set(['112', '911', '999', '000', '110', '118', '119']);

/** Returns `input` in E.164 format, or null when it is not one valid phone number. */
export function normalizePhoneNumber(input: string, defaultCountry: CountryCode): string | null {
  // Pasted numbers can contain tabs, line breaks and invisible direction marks.
  const text = input.replace(/[\s\p{Cf}]+/gu, ' ');
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns the country in which numbers without a country code are read. */
export function getDefaultCountry(businessNumber: string): CountryCode {
  const country = parsePhoneNumberFromString(businessNumber)?.country;
  if (country === undefined) {
    throw new RangeError(`businessNumber must belong to a country, received ${businessNumber}`);
  }
  return country;
}

export function isEmergencyNumber(input: string): boolean {
  return EMERGENCY_NUMBERS.has(parseIncompletePhoneNumber(input));
}

export function isPremiumNumber(phoneNumber: string): boolean {
  return parsePhoneNumberFromString(phoneNumber)?.getType() === 'PREMIUM_RATE';
}
