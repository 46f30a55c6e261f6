import { z } from 'zod';

import {
  MAX_AVAILABILITY_LENGTH,
  MAX_HOURS_PER_WEEK,
  MAX_SUMMARY_TEXT_LENGTH,
  MAX_TRAVEL_TIME_MIN,
  type SummaryCorrections,
} from '../documents';
import { createTextSchema } from './createTextSchema';

export type CorrectionField = keyof SummaryCorrections;
export type CorrectionValue = Required<SummaryCorrections>[CorrectionField];

/** Accepts a decimal point or comma and a unit matching `unitPattern`; empty text gives null. */
function createAmountSchema(
  unitPattern: RegExp,
  unitName: string,
  maxAmount: number,
): z.ZodType<number | null, string> {
  const error = `Enter a number of ${unitName} from 1 to ${maxAmount}`;
  return z
    .string()
    .trim()
    .transform((text) =>
      text === '' ? null : Number(text.replace(unitPattern, '').replace(',', '.')),
    )
    .pipe(z.number(error).min(1, error).max(maxAmount, error).nullable());
}

/** Parses the text that the owner typed for each summary field. */
export const correctionInputSchemas: Record<CorrectionField, z.ZodType<CorrectionValue, string>> = {
  availability: createTextSchema(MAX_AVAILABILITY_LENGTH).transform((text) => text || null),
  hoursPerWeek: createAmountSchema(/(h|hrs?|hours?|u|uur)$/i, 'hours', MAX_HOURS_PER_WEEK),
  travelTimeMin: createAmountSchema(/(m|mins?|minutes?|minuten)$/i, 'minutes', MAX_TRAVEL_TIME_MIN),
  text: createTextSchema(MAX_SUMMARY_TEXT_LENGTH).min(1, 'Enter a summary'),
};
