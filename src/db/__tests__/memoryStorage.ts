import type { KeyValueStorage } from '../storedFormat';

/** AsyncStorage in a Map. It writes key by key, as iOS and the web do, so a failure can fall between two. */
export class MemoryStorage implements KeyValueStorage {
  /** How many more keys can be written or removed before every write fails. */
  writesLeft = Infinity;

  constructor(readonly entries = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, text] of entries) {
      this.spendWrite();
      this.entries.set(key, text);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.spendWrite();
      this.entries.delete(key);
    }
  }

  /** The UTF-8 size of each entry with its key, which is what Android's SQLite holds. */
  sizes(): number[] {
    return [...this.entries].map(([key, text]) => Buffer.byteLength(key + text));
  }

  private spendWrite() {
    if (this.writesLeft <= 0) throw new Error('database or disk is full');
    this.writesLeft -= 1;
  }
}
