import { getFirstName } from '@callega/core/contacts';
import type { Contact } from '@callega/core/documents';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog, Notice } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { callFunction } from '../../services/callFunction';
import { useServices } from '../../services/ServicesContext';
import { showRequestError } from '../../services/showErrors';
import { useMember } from '../../sync';
import { useOptedOutNumbers } from './useOptedOutNumbers';

export function OptOutNotice({ contact }: { contact: Contact }): ReactElement | null {
  const { functions } = useServices();
  const { user, organization } = useMember();
  const optedOutNumbers = useOptedOutNumbers(contact);
  const [isConfirming, setIsConfirming] = useState(false);

  const clearOptOut = useAsyncAction(async () => {
    setIsConfirming(false);
    await Promise.all(
      optedOutNumbers.map((phoneNumber) => callFunction(functions, 'clearOptOut', { phoneNumber })),
    );
  }, showRequestError);

  if (optedOutNumbers.length === 0) return null;
  const firstName = getFirstName(contact.name);
  const canClear = user.isAdmin && organization.subscriptionActive;
  return (
    <>
      <Notice
        icon="blocked"
        title={`${firstName} asked not to be called again`}
        message="Your digital colleague will not call until an admin allows it."
        action={
          canClear ? { label: 'Allow AI calls', onPress: () => setIsConfirming(true) } : undefined
        }
      />
      {isConfirming && (
        <ConfirmDialog
          icon="blocked"
          title="Allow AI calls again?"
          message={`Only do this if ${firstName} has told you that it is okay.`}
          confirmLabel="Allow"
          onConfirm={clearOptOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
