import type { KeyValueStorage } from '@callega/mobile/src/services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  /** The number of writes that succeed before the storage is full. */
  remainingWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  findKeys(substring: string) {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  getLargestValueBytes() {
    return Math.max(...[...this.values.values()].map((value) => Buffer.byteLength(value)));
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.remainingWriteCount <= 0) throw new Error('database or disk is full');
    this.remainingWriteCount -= 1;
    this.values.set(key, value);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
