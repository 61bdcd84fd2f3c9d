/** AsyncStorage's limits on Android, before the config plugin raises the total. */
const MAX_TOTAL_BYTE_COUNT = 6 * 1024 * 1024;
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** An in-memory AsyncStorage with Android's size limits and iOS's non-atomic batches. */
export class FakeStorage {
  readonly values = new Map<string, string>();
  writtenByteCount = 0;
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;
  private totalByteCount = 0;

  /** Returns a storage with the same content, as a restarted process finds it. */
  clone(): FakeStorage {
    const storage = new FakeStorage();
    for (const [key, value] of this.values) storage.values.set(key, value);
    storage.totalByteCount = this.totalByteCount;
    return storage;
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailRead(key)) throw new Error(`read of ${key} failed`);
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]): Promise<void> {
    if (pairs.length === 0) throw new Error('pairs must not be empty');
    for (const [key, value] of pairs) {
      if (this.shouldFailWrite(key)) throw new Error(`write of ${key} failed`);
      const byteCount = Buffer.byteLength(key + value);
      const totalByteCount = this.totalByteCount - this.getStoredByteCount(key) + byteCount;
      if (byteCount > MAX_VALUE_BYTE_COUNT || totalByteCount > MAX_TOTAL_BYTE_COUNT) {
        throw new Error(`write of ${byteCount} bytes to ${key} exceeds a storage limit`);
      }
      this.values.set(key, value);
      this.totalByteCount = totalByteCount;
      this.writtenByteCount += byteCount;
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) throw new Error('keys must not be empty');
    for (const key of keys) {
      if (this.shouldFailWrite(key)) throw new Error(`removal of ${key} failed`);
      this.totalByteCount -= this.getStoredByteCount(key);
      this.values.delete(key);
    }
  }

  async multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]> {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  private getStoredByteCount(key: string): number {
    const value = this.values.get(key);
    return value === undefined ? 0 : Buffer.byteLength(key + value);
  }
}
