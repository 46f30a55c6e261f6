import type { Contact } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { Avatar } from '../../components';

export function ContactAvatar({ contact }: { contact: Contact | undefined }): ReactElement {
  return (
    <Avatar name={contact?.name ?? null} tone={contact?.kind === 'client' ? 'accent' : 'avatar'} />
  );
}
