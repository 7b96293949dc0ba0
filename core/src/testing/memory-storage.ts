import type { KeyValueStore } from '../replica';

export class MemoryStorage implements KeyValueStore {
  /** Called before each write or removal. Throw from it to play a full disk or a crash. */
  beforeWrite: (key: string, value: string | null) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async keys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async set(key: string, value: string) {
    this.beforeWrite(key, value);
    this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.values.delete(key);
    }
  }
}
