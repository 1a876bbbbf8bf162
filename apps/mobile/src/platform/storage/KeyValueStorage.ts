/** Older Android versions of SQLite bind at most 999 variables in one statement. */
export const MAX_KEYS_PER_CALL = 500;

/** One database. Each call is one transaction and takes at most `MAX_KEYS_PER_CALL` keys. */
export interface KeyValueDatabase {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  openDatabase(name: string): KeyValueDatabase;
}
