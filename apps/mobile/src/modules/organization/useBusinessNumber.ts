import { formatPhoneNumber } from '@callega/core/contacts';

import { useMember } from '../../sync';
import { useLocale } from './LocaleContext';

/** Returns the business number formatted for display. */
export function useBusinessNumber(): string {
  return formatPhoneNumber(useMember().organization.businessNumber, useLocale().defaultCountry);
}
