import { formatPhoneNumber } from '@callega/core/contacts';
import type { Contact } from '@callega/core/documents';
import { pickChangedFields } from '@callega/core/forms';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useDocument, useEdits, useMember } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { ContactForm } from './ContactForm';
import { DeleteContactButton } from './DeleteContactButton';
import { MissingContactScreen } from './MissingContactScreen';

function EditContactForm({ contact }: { contact: Contact }): ReactElement {
  const { updateContact } = useEdits();
  const { subscriptionActive } = useMember().organization;
  const { defaultCountry } = useLocale();
  const [initialContact] = useState(contact);
  return (
    <ContactForm
      title="Edit contact"
      contactId={contact.id}
      defaultValues={{
        name: initialContact.name,
        kind: initialContact.kind,
        company: initialContact.company ?? '',
        phones: initialContact.phones.map((phoneNumber) => ({
          input: formatPhoneNumber(phoneNumber, defaultCountry),
        })),
        email: initialContact.email ?? '',
        notes: initialContact.notes,
        language: initialContact.language,
      }}
      onSave={(fields) => updateContact(contact.id, pickChangedFields(fields, initialContact))}
    >
      {subscriptionActive && <DeleteContactButton contact={contact} />}
    </ContactForm>
  );
}

export function EditContactScreen({ contactId }: { contactId: string }): ReactElement | null {
  const { user } = useMember();
  const contact = useDocument('contacts', contactId);
  const isDeleted = contact !== undefined && contact.deletedAt !== null;

  useEffect(() => {
    if (isDeleted) router.dismissTo('/contacts');
  }, [isDeleted]);

  if (isDeleted) return null;
  if (!contact) return <MissingContactScreen />;
  if (contact.ownerId !== user.id) return <Redirect href={`/contact/${contactId}`} />;
  return <EditContactForm contact={contact} />;
}
