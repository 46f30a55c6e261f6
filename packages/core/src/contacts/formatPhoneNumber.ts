import { AsYouType, type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Groups the digits of a complete or partial number as they are written in `defaultCountry`. */
export function formatPartialPhoneNumber(digits: string, defaultCountry: CountryCode): string {
  if (/[*#]/.test(digits)) return digits;
  // libphonenumber leaves the eight subscriber digits of a Dutch mobile number ungrouped.
  if (defaultCountry === 'NL' && /^06\d{0,8}$/.test(digits)) {
    return digits.replace(/(\d{2})(?=\d)/g, '$1 ');
  }
  return new AsYouType(defaultCountry).input(digits);
}

/** Formats an E.164 number: nationally within `defaultCountry`, internationally otherwise. */
export function formatPhoneNumber(phoneNumber: string, defaultCountry: CountryCode): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  if (parsedNumber === undefined) return phoneNumber;
  if (parsedNumber.country !== defaultCountry) return parsedNumber.formatInternational();
  return formatPartialPhoneNumber(parsedNumber.formatNational().replace(/\D/g, ''), defaultCountry);
}
