import { hash } from "node:crypto";

/** Returns a new id for `key`. */
export type IdFactory = (key: string) => string;

/** A name-based UUID, version 8 of RFC 9562. */
function deriveId(name: string): string {
  return hash("sha256", name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/**
 * The same keys give the same ids, so an import that is repeated after a restore recreates the
 * records that the phones' items refer to. A repeated key gives the next id that is not taken.
 */
export function createIdFactory(namespace: string, takenIds: ReadonlySet<string>): IdFactory {
  const countsByKey = new Map<string, number>();
  return (key) => {
    let count = countsByKey.get(key) ?? 0;
    let id: string;
    do {
      count += 1;
      id = deriveId(`${namespace}\n${count}\n${key}`);
    } while (takenIds.has(id));
    countsByKey.set(key, count);
    return id;
  };
}
