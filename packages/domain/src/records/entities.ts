import type { Contract } from "./contract";
import type { Crew } from "./crew";
import type { Job } from "./job";
import type { Report } from "./report";
import type { Site } from "./site";
import type { User } from "./user";

/** The entities that a phone can push. */
export const ENTITY_NAMES = ["user", "crew", "contract", "site", "job", "report"] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];

export interface EntityRecords {
  user: User;
  crew: Crew;
  contract: Contract;
  site: Site;
  job: Job;
  report: Report;
}

export type RecordLists = { [Entity in EntityName]?: EntityRecords[Entity][] };
