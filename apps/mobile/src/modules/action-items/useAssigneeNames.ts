import { getFirstName } from '@callega/core/contacts';
import type { Assignee, Call } from '@callega/core/documents';

import { useCallParty } from '../calls/useCallParty';
import { useOwnership } from '../organization/useOwnership';

export function useAssigneeNames(call: Call): Record<Assignee, string> {
  const { colleagueName } = useOwnership(call.userId);
  const { shortName } = useCallParty(call);
  return {
    user: colleagueName === null ? 'You' : getFirstName(colleagueName),
    remote: shortName,
    both: 'Both',
  };
}
