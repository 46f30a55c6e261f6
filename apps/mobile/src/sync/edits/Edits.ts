import type { ActionItem, SummaryCorrections, TaskDecision, User } from '@callega/core/documents';
import type { ActionItemFormValues, ContactFields } from '@callega/core/forms';

export type NewActionItemFields = ActionItemFormValues & Pick<ActionItem, 'callId' | 'contactId'>;
type ActionItemFields = ActionItemFormValues & Pick<ActionItem, 'done'>;
type PushTokens = Pick<User, 'deviceCallToken' | 'notificationToken' | 'platform'>;

/**
 * Each function resolves once its edit is persisted in the queue, and rejects if it cannot be.
 * An edit that changes no field writes nothing to the server.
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
