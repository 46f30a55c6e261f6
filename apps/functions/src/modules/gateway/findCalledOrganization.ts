import type { Organization } from '@callega/core/documents';
import type { Firestore } from 'firebase-admin/firestore';

import { getOrganizations, listDocumentsWhereIn } from '../../platform/firestore';
import { createRefusal } from '../../platform/refusals';
import { listNationalInterpretations, parseInternationalNumber } from './trunkNumbers';

function queryOrganizations(
  firestore: Firestore,
  businessNumbers: string[],
): Promise<Organization[]> {
  return listDocumentsWhereIn(getOrganizations(firestore), 'businessNumber', businessNumbers);
}

async function findMatches(firestore: Firestore, businessNumber: string): Promise<Organization[]> {
  const internationalNumber = parseInternationalNumber(businessNumber);
  if (internationalNumber !== null) {
    const matches = await queryOrganizations(firestore, [internationalNumber]);
    if (matches.length > 0) return matches;
  }
  return queryOrganizations(firestore, listNationalInterpretations(businessNumber));
}

/** A national number that fits two organizations is refused, so no call reaches the wrong one. */
export async function findCalledOrganization(
  firestore: Firestore,
  businessNumber: string,
): Promise<Organization> {
  const matches = await findMatches(firestore, businessNumber);
  const [organization] = matches;
  if (organization === undefined || matches.length > 1) {
    const message = `businessNumber ${businessNumber} matches ${matches.length} organizations`;
    throw createRefusal('notFound', message);
  }
  return organization;
}
