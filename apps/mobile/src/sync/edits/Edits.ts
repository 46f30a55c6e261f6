import type {
  ActionItem,
  Contact,
  SummaryCorrections,
  TaskDecision,
  User,
} from '@callega/core/documents';

export type ContactFields = Pick<
  Contact,
  'kind' | 'name' | 'company' | 'phones' | 'email' | 'notes' | 'language'
>;
export type NewActionItemFields = Pick<
  ActionItem,
  'callId' | 'contactId' | 'text' | 'assignee' | 'dueDate'
>;
type ActionItemFields = Pick<ActionItem, 'text' | 'assignee' | 'dueDate' | 'done'>;
type PushTokens = Pick<User, 'deviceCallToken' | 'notificationToken' | 'platform'>;

/**
 * Each function resolves once its edit is persisted in the queue, and rejects if it cannot be.
 * An edit that changes no field is not queued.
 */
export interface Edits {
  createContact(fields: ContactFields): Promise<string>;
  updateContact(id: string, fields: Partial<ContactFields>): Promise<void>;
  deleteContact(id: string): Promise<void>;
  createActionItem(fields: NewActionItemFields): Promise<string>;
  updateActionItem(id: string, fields: Partial<ActionItemFields>): Promise<void>;
  deleteActionItem(id: string): Promise<void>;
  restoreActionItem(id: string): Promise<void>;
  reviewCall(id: string): Promise<void>;
  /** An undefined `value` removes the correction. */
  correctSummary<Field extends keyof SummaryCorrections>(
    callId: string,
    field: Field,
    value: SummaryCorrections[Field],
  ): Promise<void>;
  /** Also reviews the task's calls; the decision `callback` adds an action item due today. */
  decideTask(taskId: string, decision: TaskDecision): Promise<void>;
  savePushTokens(tokens: PushTokens): Promise<void>;
}
