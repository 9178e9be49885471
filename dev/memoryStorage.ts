import type { KeyValuePair, KeyValueStorage } from '../src/services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While true, every write fails. */
  isDiskFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs: KeyValuePair[]): Promise<void> {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }

    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }
}
