import { MAX_KEYS_PER_CALL } from "../platform/storage/KeyValueStorage";
import type { KeyValueDatabase } from "../platform/storage/KeyValueStorage";
import { ignoreError } from "../shared/api";
import type { ChangeSet } from "./ChangeSet";
import { STORE_FORMAT_VERSION, TABLE_NAMES } from "./schema";
import type { StoredValues, Tables } from "./schema";

const FORMAT_VERSION_KEY = "formatVersion";
const VALUE_PREFIX = "value";
/** No storage call both sets and removes, so a removal is first written as this value. */
const TOMBSTONE = "null";

interface LoadedData {
  tables: Tables;
  values: Partial<StoredValues>;
}

function splitIntoChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/** A failure is harmless: loading skips these keys and removes them again. */
async function removeObsoleteKeys(database: KeyValueDatabase, keys: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys)) {
    await database.removeMany(chunk).catch(ignoreError);
  }
}

async function assertFormatSupported(database: KeyValueDatabase): Promise<void> {
  const { [FORMAT_VERSION_KEY]: version } = await database.getMany([FORMAT_VERSION_KEY]);
  if (version !== String(STORE_FORMAT_VERSION)) {
    throw new Error(`Store format version is ${version}; expected ${STORE_FORMAT_VERSION}`);
  }
}

/** Rejects if any key cannot be read, so that an unreadable store is never taken for an empty one. */
export async function loadDatabase(database: KeyValueDatabase): Promise<LoadedData> {
  const keys = await database.getAllKeys();
  if (keys.length === 0) {
    await database.setMany({ [FORMAT_VERSION_KEY]: String(STORE_FORMAT_VERSION) });
  }
  await assertFormatSupported(database);

  const rowsByPrefix = Object.fromEntries(
    [...TABLE_NAMES, VALUE_PREFIX].map((prefix) => [prefix, new Map<string, unknown>()]),
  );
  const obsoleteKeys: string[] = [];
  for (const chunk of splitIntoChunks(keys.filter((key) => key !== FORMAT_VERSION_KEY))) {
    const entries = await database.getMany(chunk);
    for (const key of chunk) {
      const json = entries[key];
      const separatorIndex = key.indexOf(":");
      const rows = rowsByPrefix[key.slice(0, separatorIndex)];
      if (!rows || !json) {
        throw new Error(`Store key ${key} is unknown or has no value`);
      }
      if (json === TOMBSTONE) {
        obsoleteKeys.push(key);
      } else {
        rows.set(key.slice(separatorIndex + 1), JSON.parse(json));
      }
    }
  }

  const { [VALUE_PREFIX]: valueRows = [], ...tables } = rowsByPrefix;
  const values: Partial<StoredValues> = Object.fromEntries(valueRows);
  for (const sequence of tables.outbox?.keys() ?? []) {
    if (Number(sequence) > (values.outboxSequence ?? 0)) {
      tables.outbox?.delete(sequence);
      obsoleteKeys.push(`outbox:${sequence}`);
    }
  }
  await removeObsoleteKeys(database, obsoleteKeys);
  return { tables: tables as unknown as Tables, values };
}

/**
 * Up to `MAX_KEYS_PER_CALL` keys are one transaction. A larger set writes its values last, so that
 * the pull cursor and the outbox sequence only ever cover rows that are on disk.
 */
export async function writeChanges(database: KeyValueDatabase, changes: ChangeSet): Promise<void> {
  const entries: [key: string, json: string][] = [];
  for (const table of TABLE_NAMES) {
    changes.getRows(table)?.forEach((row, key) => {
      entries.push([`${table}:${key}`, JSON.stringify(row)]);
    });
  }
  for (const [name, value] of Object.entries(changes.values)) {
    entries.push([`${VALUE_PREFIX}:${name}`, JSON.stringify(value)]);
  }

  for (const chunk of splitIntoChunks(entries)) {
    await database.setMany(Object.fromEntries(chunk));
  }
  const removedKeys = entries.filter(([, json]) => json === TOMBSTONE).map(([key]) => key);
  await removeObsoleteKeys(database, removedKeys);
}
