import { z } from 'zod';

import { aiTaskTypeSchema, MAX_INSTRUCTIONS_LENGTH } from '../documents';
import { getInstructionsError } from '../script';
import { createTextSchema } from './createTextSchema';

export const taskFormSchema = z.object({
  contactId: z.string().min(1, 'Choose who to call'),
  type: aiTaskTypeSchema,
  instructions: createTextSchema(MAX_INSTRUCTIONS_LENGTH).superRefine((instructions, context) => {
    const message = getInstructionsError(instructions);
    if (message !== null) context.addIssue({ code: 'custom', message });
  }),
  notBefore: z.date().nullable(),
});
