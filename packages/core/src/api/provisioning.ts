import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { timeZoneSchema } from '../dates';
import { idSchema, languageSchema, MAX_NAME_LENGTH } from '../documents';
import { emailSchema } from './signIn';

const MAX_MEMBER_COUNT = 500;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** The number needs a country, because that is the default country of dialed numbers. */
const businessNumberSchema = z.string().transform((input, context) => {
  const phoneNumber = parsePhoneNumberFromString(input);
  if (phoneNumber?.isValid() && phoneNumber.country !== undefined) {
    return phoneNumber.format('E.164');
  }
  context.addIssue('businessNumber must be a valid number with a country code, like +31201234567');
  return z.NEVER;
});

const memberSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  isAdmin: z.boolean(),
});

/** The JSON body of a POST to `provisionOrganization`: the organization's complete new state. */
export const provisioningRequestSchema = z.object({
  orgId: idSchema,
  name: nameSchema,
  businessNumber: businessNumberSchema,
  timeZone: timeZoneSchema,
  language: languageSchema,
  subscriptionActive: z.boolean(),
  /** A current member who is not listed is removed. */
  members: z
    .array(memberSchema)
    .max(MAX_MEMBER_COUNT)
    .refine((members) => members.some((member) => member.isAdmin), {
      error: 'members must include at least one admin',
    })
    .refine((members) => new Set(members.map((member) => member.email)).size === members.length, {
      error: 'members must list each email at most once',
    }),
});
export type ProvisioningRequest = z.infer<typeof provisioningRequestSchema>;

export interface ProvisioningResponse {
  orgId: string;
  /** User ids by lowercase e-mail address. */
  userIds: Record<string, string>;
}
