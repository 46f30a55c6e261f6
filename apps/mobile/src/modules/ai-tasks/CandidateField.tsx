import { getFirstName } from '@callega/core/contacts';
import type { AiTask, Contact } from '@callega/core/documents';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Field, Notice, SelectButton } from '../../components';
import { CandidatePicker } from './CandidatePicker';
import { OptOutNotice } from './OptOutNotice';

interface CandidateFieldProps {
  contact: Contact | undefined;
  /** The contact's open task, which blocks a new one. */
  blockingTask: AiTask | undefined;
  error: string | undefined;
  onChange(contactId: string): void;
}

export function CandidateField({
  contact,
  blockingTask,
  error,
  onChange,
}: CandidateFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Field label="Candidate" error={error}>
        <SelectButton
          label="Candidate"
          text={contact?.name ?? 'Choose a candidate'}
          icon="contacts"
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {contact && blockingTask && (
        <Notice
          icon="warning"
          title={`${getFirstName(contact.name)} already has an open task`}
          message="Wait for its result, or cancel it first."
          action={{
            label: 'View',
            accessibilityLabel: 'View the open task',
            onPress: () => router.navigate(`/task/${blockingTask.id}`),
          }}
        />
      )}
      {contact && <OptOutNotice contact={contact} />}
      {isPickerOpen && (
        <CandidatePicker
          onSelect={(contactId) => {
            setIsPickerOpen(false);
            onChange(contactId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
