import { type CountryCode, getDefaultCountry } from '@callega/core/contacts';
import { getLocalDate } from '@callega/core/dates';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import type { DateContext } from '../../formatting/dates';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../sync';

const DATE_CHECK_INTERVAL_MS = 2000;

/** How the organization reads dates and phone numbers. */
export interface Locale extends DateContext {
  defaultCountry: CountryCode;
}

const LocaleContext = createContext<Locale | null>(null);

/** Its consumers re-render at midnight in the organization's time zone. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { timeZone, businessNumber } = useMember().organization;
  const today = getLocalDate(useNow(DATE_CHECK_INTERVAL_MS), timeZone);
  const locale = useMemo(
    () => ({ timeZone, today, defaultCountry: getDefaultCountry(businessNumber) }),
    [businessNumber, timeZone, today],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (locale === null) throw new Error('useLocale must be called below LocaleProvider');
  return locale;
}
