import { getOrganizationPath } from '@callega/core/documents';
import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

/** The lease's id changes at this interval, so the lease of a crashed dispatcher expires. */
const LEASE_INTERVAL_MS = 30_000;

/**
 * Runs `operation` and returns true, or returns false while another dispatcher holds the lease.
 * Concurrent claims are safe without it, but would abort each other's transactions.
 */
export async function runWithDispatchLease(
  firestore: Firestore,
  orgId: string,
  operation: () => Promise<void>,
): Promise<boolean> {
  const intervalIndex = Math.floor(Date.now() / LEASE_INTERVAL_MS);
  const reference = firestore.doc(`${getOrganizationPath(orgId)}/locks/dispatch-${intervalIndex}`);
  try {
    await reference.create({});
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
  await operation().finally(() => reference.delete());
  return true;
}
