import type { Contact } from '@callega/core/documents';

import { useDocumentMap } from '../../sync';

export function useOptedOutNumbers(contact: Contact | undefined): string[] {
  const optOuts = useDocumentMap('optOuts');
  return (
    contact?.phones.filter((phoneNumber) => optOuts.get(phoneNumber)?.deletedAt === null) ?? []
  );
}
