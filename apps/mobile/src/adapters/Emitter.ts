import type { Unsubscribe } from '../services/Unsubscribe';

/** A set of listeners for one kind of value. React Native has no `node:events`. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }

  waitForValue(): Promise<Value> {
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe((value) => {
        unsubscribe();
        resolve(value);
      });
    });
  }
}
