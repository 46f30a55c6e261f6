import type { EditQueue } from '../queue/EditQueue';
import type { CreateWrite } from '../queue/QueuedEdit';
import type { SyncOptions } from '../SyncOptions';
import { buildDecisionWrites } from './buildDecisionWrites';
import {
  buildActionItemCreate,
  buildCallReviews,
  buildContactCreate,
  buildUpdate,
  getRequiredDocument,
} from './documentWrites';
import type { Edits } from './Edits';

function omitUndefined(fields: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function createEdits(options: SyncOptions, queue: EditQueue): Edits {
  async function enqueueCreate(write: CreateWrite): Promise<string> {
    await queue.enqueueEdit(() => [write]);
    return write.documentId;
  }

  function enqueueUpdate(
    name: 'contacts' | 'calls' | 'actionItems',
    id: string,
    valuesByPath: Record<string, unknown>,
  ): Promise<void> {
    return queue.enqueueEdit(({ documents }) => [
      buildUpdate(name, getRequiredDocument(documents, name, id), valuesByPath),
    ]);
  }

  return {
    createContact: async (fields) => enqueueCreate(buildContactCreate(options, fields)),
    updateContact: (id, fields) => enqueueUpdate('contacts', id, omitUndefined(fields)),
    deleteContact: (id) => enqueueUpdate('contacts', id, { deletedAt: options.clock.now() }),

    createActionItem: async (fields) => enqueueCreate(buildActionItemCreate(options, fields)),
    updateActionItem: (id, fields) => enqueueUpdate('actionItems', id, omitUndefined(fields)),
    deleteActionItem: (id) => enqueueUpdate('actionItems', id, { deletedAt: options.clock.now() }),
    restoreActionItem: (id) => enqueueUpdate('actionItems', id, { deletedAt: null }),

    reviewCall: (id) =>
      queue.enqueueEdit(({ documents }, now) =>
        buildCallReviews([getRequiredDocument(documents, 'calls', id)], now),
      ),
    correctSummary: (callId, field, value) =>
      enqueueUpdate('calls', callId, { [`summaryCorrections.${field}`]: value }),
    decideTask: (taskId, decision) =>
      queue.enqueueEdit((state, now) =>
        buildDecisionWrites(options, state, { taskId, decision, now }),
      ),

    // The cached User may be stale, so the commit compares the tokens with the server's instead.
    savePushTokens: (tokens) => {
      const changes = Object.entries(tokens).map(([path, value]) => ({ path, value }));
      return queue.enqueueEdit(() => [
        { type: 'update', collectionName: 'users', documentId: options.userId, changes },
      ]);
    },
  };
}
