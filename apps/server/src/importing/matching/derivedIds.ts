import { deriveId } from "../../records/deriveId";

/** Returns a new id for `key`. */
export type IdFactory = (key: string) => string;

interface IdSpace {
  namespace: string;
  /** Ids that are known to be in use without a query. */
  takenIds: string[];
  selectTakenIds: (ids: string[]) => Promise<string[]>;
}

/**
 * The same keys give the same ids, so an import that is repeated after a restore recreates the
 * records that the phones' items refer to. A repeated key gives the next id that is not taken.
 * `build` runs again if it received the id of a record that was edited or deleted since its import.
 */
export async function buildWithDerivedIds<Result>(
  idSpace: IdSpace,
  build: (createId: IdFactory) => Promise<Result>,
): Promise<Result> {
  const takenIds = new Set(idSpace.takenIds);
  const countsByKey = new Map<string, number>();
  const createdIds: string[] = [];
  const result = await build((key) => {
    let count = countsByKey.get(key) ?? 0;
    let id: string;
    do {
      count += 1;
      id = deriveId(`${idSpace.namespace}\n${count}\n${key}`);
    } while (takenIds.has(id));
    countsByKey.set(key, count);
    createdIds.push(id);
    return id;
  });

  const collidingIds = await idSpace.selectTakenIds(createdIds);
  return collidingIds.length === 0
    ? result
    : buildWithDerivedIds({ ...idSpace, takenIds: [...takenIds, ...collidingIds] }, build);
}
