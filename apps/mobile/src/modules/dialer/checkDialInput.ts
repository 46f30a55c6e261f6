import {
  type CountryCode,
  isEmergencyNumber,
  isPremiumNumber,
  normalizePhoneNumber,
} from '@callega/core/contacts';

import { REFUSAL_MESSAGES } from '../../services/getErrorMessage';

interface DialConditions {
  businessNumber: string;
  defaultCountry: CountryCode;
  isOnline: boolean;
  subscriptionActive: boolean;
}

type DialCheck =
  | { result: 'emergency' }
  | { result: 'refused'; message: string }
  | { result: 'allowed'; phoneNumber: string };

/** An emergency number is recognized before every other check. */
export function checkDialInput(input: string, conditions: DialConditions): DialCheck {
  if (isEmergencyNumber(input)) return { result: 'emergency' };
  if (!conditions.isOnline) {
    return { result: 'refused', message: 'No connection – calls need internet' };
  }
  if (!conditions.subscriptionActive) {
    return { result: 'refused', message: REFUSAL_MESSAGES.subscriptionInactive };
  }

  const phoneNumber = normalizePhoneNumber(input, conditions.defaultCountry);
  if (phoneNumber === null) {
    return { result: 'refused', message: 'This is not a valid phone number. Check the digits.' };
  }
  if (isPremiumNumber(phoneNumber)) {
    return { result: 'refused', message: REFUSAL_MESSAGES.premiumNumber };
  }
  if (phoneNumber === conditions.businessNumber) {
    return { result: 'refused', message: 'This is your own business number.' };
  }
  return { result: 'allowed', phoneNumber };
}
