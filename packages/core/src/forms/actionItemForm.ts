import { z } from 'zod';

import { assigneeSchema, localDateSchema, MAX_ACTION_ITEM_LENGTH } from '../documents';
import { createTextSchema } from './createTextSchema';

export const actionItemFormSchema = z.object({
  text: createTextSchema(MAX_ACTION_ITEM_LENGTH).min(1, 'Enter what needs to be done'),
  assignee: assigneeSchema,
  dueDate: localDateSchema.nullable(),
});
export type ActionItemFormValues = z.infer<typeof actionItemFormSchema>;
