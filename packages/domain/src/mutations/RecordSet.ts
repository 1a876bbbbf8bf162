import { ENTITY_NAMES } from "../records/entities";
import type { EntityName, EntityRecords, RecordLists } from "../records/entities";

export interface RecordReader {
  getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): EntityRecords[Entity] | undefined;
  listRecords<Entity extends EntityName>(entity: Entity): EntityRecords[Entity][];
}

type RecordMaps = { [Entity in EntityName]: Map<string, EntityRecords[Entity]> };

/** Records in memory, by entity and id. */
export class RecordSet implements RecordReader {
  private readonly maps: RecordMaps = {
    user: new Map(),
    crew: new Map(),
    contract: new Map(),
    site: new Map(),
    job: new Map(),
    report: new Map(),
  };

  constructor(records: RecordLists = {}) {
    this.putRecords(records);
  }

  getRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
  ): EntityRecords[Entity] | undefined {
    return this.maps[entity].get(id);
  }

  listRecords<Entity extends EntityName>(entity: Entity): EntityRecords[Entity][] {
    return [...this.maps[entity].values()];
  }

  /** Adds `records`, replacing those with the same id. */
  putRecords(records: RecordLists): void {
    for (const entity of ENTITY_NAMES) {
      for (const record of records[entity] ?? []) {
        this.putRecord(entity, record);
      }
    }
  }

  putRecord<Entity extends EntityName>(entity: Entity, record: EntityRecords[Entity]): void {
    this.maps[entity].set(record.id, record);
  }
}
