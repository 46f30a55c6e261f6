import { formatPhoneNumber } from '@callega/core/contacts';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useDocument, useEdits, useMember } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { ContactForm } from './ContactForm';
import { DeleteContactButton } from './DeleteContactButton';
import { MissingContactScreen } from './MissingContactScreen';

export function EditContactScreen({ contactId }: { contactId: string }): ReactElement | null {
  const { updateContact } = useEdits();
  const { user, organization } = useMember();
  const { defaultCountry } = useLocale();
  const contact = useDocument('contacts', contactId);
  const isDeleted = contact !== undefined && contact.deletedAt !== null;

  useEffect(() => {
    if (isDeleted) router.dismissTo('/contacts');
  }, [isDeleted]);

  if (isDeleted) return null;
  if (!contact) return <MissingContactScreen />;
  if (contact.ownerId !== user.id) return <Redirect href={`/contact/${contactId}`} />;
  return (
    <ContactForm
      title="Edit contact"
      contactId={contactId}
      defaultValues={{
        name: contact.name,
        kind: contact.kind,
        company: contact.company ?? '',
        phones: contact.phones.map((phoneNumber) => ({
          input: formatPhoneNumber(phoneNumber, defaultCountry),
        })),
        email: contact.email ?? '',
        notes: contact.notes,
        language: contact.language,
      }}
      onSave={(fields) => updateContact(contactId, fields)}
    >
      {organization.subscriptionActive && <DeleteContactButton contact={contact} />}
    </ContactForm>
  );
}
