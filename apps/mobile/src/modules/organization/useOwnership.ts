import { useMember } from '../../sync';

interface Ownership {
  canEdit: boolean;
  /** The owner's name, or null when the signed-in user is the owner. */
  colleagueName: string | null;
}

export function useOwnership(ownerId: string): Ownership {
  const { user, organization } = useMember();
  if (ownerId === user.id) return { canEdit: organization.subscriptionActive, colleagueName: null };
  return { canEdit: false, colleagueName: organization.memberNames[ownerId] ?? 'Colleague' };
}
