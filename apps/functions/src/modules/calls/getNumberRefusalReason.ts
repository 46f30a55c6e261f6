import type { RefusalReason } from '@callega/core/api';
import { isEmergencyNumber, isPremiumNumber } from '@callega/core/contacts';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns why the E.164 `phoneNumber` must not be dialed over the trunk, or null if it may be. */
export function getNumberRefusalReason(phoneNumber: string): RefusalReason | null {
  const nationalNumber = parsePhoneNumberFromString(phoneNumber)?.nationalNumber ?? '';
  if (isEmergencyNumber(nationalNumber)) return 'emergencyNumber';
  return isPremiumNumber(phoneNumber) ? 'premiumNumber' : null;
}
