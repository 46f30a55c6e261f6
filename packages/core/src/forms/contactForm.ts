import { z } from 'zod';

import { emailSchema } from '../api';
import { type CountryCode, normalizePhoneNumber } from '../contacts';
import {
  type Contact,
  contactKindSchema,
  languageSchema,
  MAX_COMPANY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../documents';
import { createTextSchema } from './createTextSchema';

export interface ContactFormValues extends Pick<Contact, 'name' | 'kind' | 'notes' | 'language'> {
  company: string;
  phones: { input: string }[];
  email: string;
}

export type ContactFields = Pick<Contact, keyof ContactFormValues>;

/** Normalizes each number, and drops empty rows and repetitions. */
function createPhonesSchema(
  defaultCountry: CountryCode,
): z.ZodType<Contact['phones'], ContactFormValues['phones']> {
  return z.array(z.object({ input: z.string().trim() })).transform((rows, context) => {
    const phoneNumbers = new Set<string>();
    const isBlank = rows.every((row) => row.input === '');
    if (isBlank) {
      context.addIssue({ code: 'custom', path: [0, 'input'], message: 'Enter a phone number' });
    }

    for (const [index, { input }] of rows.entries()) {
      const phoneNumber = normalizePhoneNumber(input, defaultCountry);
      if (phoneNumber !== null) {
        phoneNumbers.add(phoneNumber);
      } else if (input !== '') {
        const message =
          'This is not a valid phone number. Start a foreign number with + and its country code.';
        context.addIssue({ code: 'custom', path: [index, 'input'], message });
      }
    }
    const [firstNumber, ...otherNumbers] = phoneNumbers;
    return firstNumber === undefined ? z.NEVER : [firstNumber, ...otherNumbers];
  });
}

const convertEmptyToNull = (text: string): string | null => (text === '' ? null : text);

export function createContactFormSchema(
  defaultCountry: CountryCode,
): z.ZodType<ContactFields, ContactFormValues> {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH)
      .min(1, 'Enter a name')
      .transform((name) => name.replace(/\s+/g, ' ')),
    kind: contactKindSchema,
    company: createTextSchema(MAX_COMPANY_LENGTH).transform(convertEmptyToNull),
    phones: createPhonesSchema(defaultCountry),
    email: z.string().trim().transform(convertEmptyToNull).pipe(emailSchema.nullable()),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    language: languageSchema.nullable(),
  });
}
