import { MAX_KEYS_PER_CALL } from "../../../apps/mobile/src/platform/storage/KeyValueStorage";
import type {
  KeyValueDatabase,
  KeyValueStorage,
} from "../../../apps/mobile/src/platform/storage/KeyValueStorage";
import { runAsync } from "./runAsync";

interface FailingWrites {
  first: number;
  last: number;
  onFailure?: () => void;
}

/** Databases in memory, with the phone's key limit. A failed call changes nothing. */
export class MemoryStorage implements KeyValueStorage {
  isDiskFull = false;
  isUnreadable = false;
  /** The keys of each successful `setMany`, `removeMany` and `clear`. */
  readonly writeLog: string[][] = [];
  private readonly databases = new Map<string, Map<string, string>>();
  private attemptedWriteCount = 0;
  private failingWrites: FailingWrites = { first: 0, last: 0 };

  /** Fails one write. An `ordinal` of 1 is the next one. */
  failNthWrite(ordinal: number): void {
    const first = this.attemptedWriteCount + ordinal;
    this.failingWrites = { first, last: first };
  }

  /** Fails that write and all later ones, as if the app had been killed before it. */
  failFromNthWrite(ordinal: number, onFailure?: () => void): void {
    this.failingWrites = { first: this.attemptedWriteCount + ordinal, last: Infinity, onFailure };
  }

  clearFailures(): void {
    this.isDiskFull = false;
    this.isUnreadable = false;
    this.failingWrites = { first: 0, last: 0 };
  }

  /** The live contents of a database, for a test to inspect or corrupt. */
  getEntries(name: string): Map<string, string> {
    const entries = this.databases.get(name) ?? new Map<string, string>();
    this.databases.set(name, entries);
    return entries;
  }

  openDatabase(name: string): KeyValueDatabase {
    const entries = this.getEntries(name);
    return {
      getAllKeys: () => this.runRead([], () => [...entries.keys()]),
      getMany: (keys) =>
        this.runRead(keys, () =>
          Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
        ),
      setMany: (newEntries) =>
        this.runWrite(Object.keys(newEntries), () => {
          if (this.isDiskFull) {
            throw new Error("SQLITE_FULL: database or disk is full");
          }
          Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
        }),
      removeMany: (keys) => this.runWrite(keys, () => keys.forEach((key) => entries.delete(key))),
      clear: () => this.runWrite([], () => entries.clear()),
    };
  }

  private runRead<Result>(keys: string[], read: () => Result): Promise<Result> {
    return runAsync(() => {
      assertKeyCount(keys);
      if (this.isUnreadable) {
        throw new Error("SQLITE_IOERR: the database cannot be read");
      }
      return read();
    });
  }

  private runWrite(keys: string[], write: () => void): Promise<void> {
    return runAsync(() => {
      assertKeyCount(keys);
      this.attemptedWriteCount += 1;
      const { first, last, onFailure } = this.failingWrites;
      if (first <= this.attemptedWriteCount && this.attemptedWriteCount <= last) {
        onFailure?.();
        throw new Error(`SQLITE_IOERR: write ${this.attemptedWriteCount} failed`);
      }
      write();
      this.writeLog.push(keys);
    });
  }
}

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`Call has ${keys.length} keys; the maximum is ${MAX_KEYS_PER_CALL}`);
  }
}
