import { parseStoredValue } from '../storage/parseStoredValue';
import { runExclusive } from '../storage/runExclusive';
import { getQueuePrefix, listKeys, removeKeys } from '../storage/storageKeys';
import type { SyncState } from '../store/SyncState';
import type { SyncContext } from '../SyncOptions';
import { type DocumentWrite, type QueuedEdit, queuedEditSchema } from './QueuedEdit';

/** Stores each edit under its own key. An edit enters the store only after it is persisted. */
export class EditQueue {
  private readonly prefix: string;
  /** Null until the stored edits are loaded. */
  private lastSequenceNumber: number | null = null;
  private isDeleted = false;

  constructor(private readonly context: SyncContext) {
    this.prefix = getQueuePrefix(context);
  }

  async hydrateStore(): Promise<void> {
    await runExclusive(this.context.storage, () => this.loadEditsOnce());
  }

  /** `createWrites` receives a state that includes every edit enqueued before this one. */
  enqueueEdit(createWrites: (state: SyncState, now: Date) => DocumentWrite[]): Promise<void> {
    const { storage, store, clock, userId } = this.context;
    const now = clock.now();
    return runExclusive(storage, async () => {
      if (this.isDeleted) throw new Error(`The queue of userId ${userId} was deleted at sign-out`);
      const sequenceNumber = (await this.loadEditsOnce()) + 1;
      const [firstWrite, ...otherWrites] = createWrites(store.getState(), now).filter(
        (write) => write.type === 'create' || write.changes.length > 0,
      );
      if (firstWrite === undefined) return;

      const edit: QueuedEdit = {
        sequenceNumber,
        editedAtMs: now.getTime(),
        writes: [firstWrite, ...otherWrites],
      };
      await storage.setItem(this.prefix + sequenceNumber, JSON.stringify(edit));
      this.lastSequenceNumber = sequenceNumber;
      store.setState({ queuedEdits: [...store.getState().queuedEdits, edit] });
    });
  }

  removeEdit(edit: QueuedEdit): Promise<void> {
    const { storage, store } = this.context;
    return runExclusive(storage, async () => {
      await storage.multiRemove([this.prefix + edit.sequenceNumber]);
      const queuedEdits = store.getState().queuedEdits.filter((queuedEdit) => queuedEdit !== edit);
      store.setState({ queuedEdits });
    });
  }

  /** Removes this user's stored edits and rejects further ones. */
  deleteAll(): Promise<void> {
    const { storage } = this.context;
    this.isDeleted = true;
    return runExclusive(storage, () => removeKeys(storage, this.prefix));
  }

  /** Returns the last sequence number in use. */
  private async loadEditsOnce(): Promise<number> {
    if (this.lastSequenceNumber !== null) return this.lastSequenceNumber;
    const { storage, store } = this.context;
    const keys = await listKeys(storage, this.prefix);
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    const queuedEdits = values
      .flatMap((json) => parseStoredValue(queuedEditSchema, json) ?? [])
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    store.setState({ queuedEdits });
    this.lastSequenceNumber = queuedEdits.at(-1)?.sequenceNumber ?? 0;
    return this.lastSequenceNumber;
  }
}
