import { randomUUID } from "node:crypto";
import { parseMutation, RecordSet } from "@meterway/domain";
import type { Conflict, EntityName, EntityRecords, MutationOf, User } from "@meterway/domain";
import { decideItems } from "../../apps/server/src/sync/decideItems";
import type { DemoCalendar, DemoTime } from "./DemoCalendar";
import type { DemoLogin } from "./logins";

type Upsert<Entity extends EntityName> = Omit<MutationOf<Entity>, "op" | "entityId"> & {
  /** Defaults to a new id. */
  entityId?: string;
};

/** Builds the demo company in memory, by deciding back-dated mutations with the server's rules. */
export class DemoRecorder {
  readonly calendar: DemoCalendar;
  readonly records: RecordSet;
  readonly conflicts: Conflict[] = [];
  /** Photos that a report lists but its phone has not uploaded. */
  readonly missingPhotoIds = new Set<string>();

  constructor(calendar: DemoCalendar, users: User[]) {
    this.calendar = calendar;
    this.records = new RecordSet({ user: users });
  }

  findRecord<Entity extends EntityName>(
    entity: Entity,
    isMatch: (record: EntityRecords[Entity]) => boolean,
  ): EntityRecords[Entity] {
    const record = this.records.listRecords(entity).find(isMatch);
    if (!record) {
      throw new Error(`No demo ${entity} matches ${isMatch.toString()}`);
    }
    return record;
  }

  getUser(login: DemoLogin): User {
    return this.findRecord("user", ({ email }) => email === login.email);
  }

  getCrewId(crewName: string): string {
    return this.findRecord("crew", ({ name }) => name === crewName).id;
  }

  getContractId(contractCode: string): string {
    return this.findRecord("contract", ({ code }) => code === contractCode).id;
  }

  /** Returns the record's new state. Throws if the rules reject the mutation. */
  upsertRecord<Entity extends EntityName>(
    author: DemoLogin,
    time: DemoTime,
    { entityId = randomUUID(), ...upsert }: Upsert<Entity>,
  ): EntityRecords[Entity] {
    const mutation = parseMutation({ ...upsert, entityId, op: "upsert" });
    const context = {
      actor: this.getUser(author),
      now: this.calendar.getTimestamp(time),
      today: this.calendar.getDate(time.dayOffset),
      records: this.records,
      wasAssignedToActor: () => true,
      isEmailUsedByOtherCompany: () => false,
    };
    const { results, conflicts } = decideItems([{ id: entityId, mutation }], context, new Map());
    if (results.some(({ status }) => status === "rejected")) {
      throw new Error(`Demo ${upsert.entity} was rejected: ${JSON.stringify(results)}`);
    }
    this.conflicts.push(...conflicts);
    return this.findRecord(upsert.entity, ({ id }) => id === entityId);
  }
}
