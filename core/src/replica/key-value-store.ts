/** AsyncStorage on a phone and IndexedDB in a browser. Only a single `set` is assumed to be atomic. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** A listed key was gone when it was read, because another browser tab tidied it away. */
class VanishedKeyError extends Error {}

/** `read` must list the keys afresh each time. */
export async function untilNothingVanishes<Result>(read: () => Promise<Result>, tries = 6): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof VanishedKeyError && tries > 1) return untilNothingVanishes(read, tries - 1);
    throw error;
  }
}

/** Throws rather than skip anything: a failed read must never pass for an empty store. */
export async function readAll<Value>(storage: KeyValueStore, keys: string[]): Promise<Value[]> {
  if (keys.length === 0) return [];
  const texts = await storage.getMany(keys);
  return texts.map((text) => {
    if (typeof text !== 'string') throw new VanishedKeyError();
    return JSON.parse(text) as Value;
  });
}
