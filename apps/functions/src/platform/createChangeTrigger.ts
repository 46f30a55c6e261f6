import {
  type CollectionName,
  documentSchemas,
  type DocumentsByCollection,
  getCollectionPath,
} from '@callega/core/documents';
import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies, GetDependencies } from '../services/Dependencies';

type ChangeHandler<Document> = (
  dependencies: Dependencies,
  before: Document | undefined,
  after: Document,
) => Promise<void>;

/** Declares a trigger for creations and updates. A failed `handleChange` is retried. */
export function createChangeTrigger<Name extends CollectionName>(
  getDependencies: GetDependencies,
  collectionName: Name,
  handleChange: ChangeHandler<DocumentsByCollection[Name]>,
): CallableFunction {
  const document = `${getCollectionPath('{orgId}', collectionName)}/{documentId}`;
  const schema = documentSchemas[collectionName];
  return onDocumentWritten({ document, retry: true }, async ({ data: change }) => {
    if (!change?.after.exists) return;
    const before = change.before.exists ? schema.parse(change.before.data()) : undefined;
    await handleChange(getDependencies(), before, schema.parse(change.after.data()));
  });
}
