import type { KeyValueStorage } from '../../services/KeyValueStorage';

const lastOperations = new WeakMap<KeyValueStorage, Promise<unknown>>();

/**
 * Runs `operation` after all earlier operations on `storage` have settled. The lock belongs to
 * `storage`, so a new engine also waits for the last writes of a stopped one.
 */
export function runExclusive<Result>(
  storage: KeyValueStorage,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = (lastOperations.get(storage) ?? Promise.resolve()).then(operation, operation);
  lastOperations.set(storage, result);
  return result;
}
