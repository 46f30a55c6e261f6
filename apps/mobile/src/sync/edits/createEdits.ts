import type { EditQueue } from '../queue/EditQueue';
import type { CreateWrite } from '../queue/QueuedEdit';
import { applyWrites, getQueuedWrites } from '../store/applyQueuedEdits';
import { indexById } from '../store/collections';
import { getRequiredMember } from '../store/SyncState';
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

    savePushTokens: (tokens) =>
      queue.enqueueEdit((state) => {
        const { user } = getRequiredMember(state);
        const users = applyWrites(indexById([user]), getQueuedWrites(state.queuedEdits, 'users'));
        return [buildUpdate('users', users.get(user.id) ?? user, tokens)];
      }),
  };
}
