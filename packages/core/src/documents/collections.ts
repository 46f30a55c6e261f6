import type { z } from 'zod';

import { type ActionItem, actionItemSchema } from './actionItem';
import { type AiTask, aiTaskSchema } from './aiTask';
import { type Call, callSchema } from './call';
import { type Contact, contactSchema } from './contact';
import { type OptOut, optOutSchema } from './optOut';
import { type Transcript, transcriptSchema } from './transcript';
import { type User, userSchema } from './user';

/** The collections below `organizations/{orgId}` that members can read. */
export interface DocumentsByCollection {
  users: User;
  contacts: Contact;
  calls: Call;
  transcripts: Transcript;
  actionItems: ActionItem;
  aiTasks: AiTask;
  optOuts: OptOut;
}
export type CollectionName = keyof DocumentsByCollection;

export const documentSchemas: { [Name in CollectionName]: z.ZodType<DocumentsByCollection[Name]> } =
  {
    users: userSchema,
    contacts: contactSchema,
    calls: callSchema,
    transcripts: transcriptSchema,
    actionItems: actionItemSchema,
    aiTasks: aiTaskSchema,
    optOuts: optOutSchema,
  };

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

export function getCollectionPath(orgId: string, collectionName: CollectionName): string {
  return `${getOrganizationPath(orgId)}/${collectionName}`;
}
