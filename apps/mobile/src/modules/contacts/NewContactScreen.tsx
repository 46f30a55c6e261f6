import { formatPhoneNumber } from '@callega/core/contacts';
import type { ReactElement } from 'react';

import { showToast } from '../../components';
import { useEdits } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { ContactForm } from './ContactForm';

interface NewContactScreenProps {
  name?: string;
  phoneNumber?: string;
}

export function NewContactScreen({
  name = '',
  phoneNumber = '',
}: NewContactScreenProps): ReactElement {
  const { createContact } = useEdits();
  const { defaultCountry } = useLocale();
  return (
    <ContactForm
      title="New contact"
      contactId={null}
      defaultValues={{
        name,
        kind: 'candidate',
        company: '',
        phones: [{ input: formatPhoneNumber(phoneNumber, defaultCountry) }],
        email: '',
        notes: '',
        language: null,
      }}
      onSave={(fields) => createContact(fields).then(() => showToast('Contact added'))}
    />
  );
}
