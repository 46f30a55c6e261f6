import type { User } from '@callega/core/documents';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

async function ignoreAuthError(errorCode: string, operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === errorCode)) throw error;
  }
}

/**
 * Creates the Auth user if necessary and sets its claims. It gets no e-mail address, so that no
 * other sign-in provider can reach the account.
 */
export async function saveAuthUser(
  auth: Auth,
  { id, orgId, isAdmin }: Pick<User, 'id' | 'orgId' | 'isAdmin'>,
): Promise<void> {
  await ignoreAuthError('auth/uid-already-exists', auth.createUser({ uid: id }));
  await auth.setCustomUserClaims(id, { orgId, isAdmin });
}

/** Deletes the Auth user, if it exists, and with it the claims and every refresh token. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  await ignoreAuthError('auth/user-not-found', auth.deleteUser(userId));
}
