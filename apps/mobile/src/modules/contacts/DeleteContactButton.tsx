import type { Contact } from '@callega/core/documents';
import { type ReactElement, useState } from 'react';

import { Button, ConfirmDialog, showToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { showSaveError } from '../../services/showErrors';
import { useEdits } from '../../sync';

export function DeleteContactButton({ contact }: { contact: Contact }): ReactElement {
  const edits = useEdits();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteContact = useAsyncAction(async () => {
    setIsConfirming(false);
    await edits.deleteContact(contact.id);
    showToast(`${contact.name} was deleted`);
  }, showSaveError);

  return (
    <>
      <Button label="Delete contact" tone="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon="delete"
          title={`Delete ${contact.name}?`}
          message="Open AI tasks are cancelled. Past calls stay, shown as “Deleted contact”."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteContact.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
