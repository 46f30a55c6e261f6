import type { Contact } from '@callega/core/documents';

export function findContactByNumber(
  contacts: readonly Contact[],
  phoneNumber: string | null,
): Contact | undefined {
  if (phoneNumber === null) return undefined;
  return contacts.find(
    (contact) => contact.deletedAt === null && contact.phones.includes(phoneNumber),
  );
}
