import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { useOwnership } from './useOwnership';

interface ColleagueNoticeProps {
  ownerId: string;
  subject: 'contact' | 'call';
}

/** Names the owner of a document that belongs to a colleague. */
export function ColleagueNotice({ ownerId, subject }: ColleagueNoticeProps): ReactElement | null {
  const { colleagueName } = useOwnership(ownerId);
  if (colleagueName === null) return null;
  return (
    <Notice
      icon="lock"
      tone="neutral"
      title={`${colleagueName}’s ${subject}`}
      message="You can read it, but only they can change it."
    />
  );
}
