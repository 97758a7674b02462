export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key has the value `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
