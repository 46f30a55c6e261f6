import type { AiTask, Contact } from '@callega/core/documents';
import { isTaskOpen } from '@callega/core/scheduling';

import { useDocumentMap, useDocuments } from '../../sync';

export function useOpenTask(contactId: string | null): AiTask | undefined {
  return useDocuments('aiTasks').find((task) => task.contactId === contactId && isTaskOpen(task));
}

export function useOptedOutNumbers(contact: Contact | undefined): string[] {
  const optOuts = useDocumentMap('optOuts');
  return (
    contact?.phones.filter((phoneNumber) => optOuts.get(phoneNumber)?.deletedAt === null) ?? []
  );
}
