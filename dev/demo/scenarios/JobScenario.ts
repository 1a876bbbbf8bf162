import type { JobFields, PayloadOf, SiteFields } from "@meterway/domain";
import type { Utility } from "../clients";
import type { CrewName } from "../staff";
import type { StreetName } from "../town";

/** How a visit differs from an ordinary successful one. */
export interface VisitScenario {
  report?: Partial<PayloadOf<"report">>;
  /** Added to each register's last reading. */
  consumption?: number;
  distanceFromMeterM?: number;
  hasAttachment?: boolean;
  hasMissingPhoto?: boolean;
  /** The office moves the job to this crew while the technician is offline. */
  reassignedTo?: CrewName;
  /** The crew's other members close the job too. */
  isDuplicated?: boolean;
}

/** One job at its own site, and what has happened to it. Fields left out are generated. */
export interface JobScenario {
  street: StreetName;
  houseNumber: number;
  utility: Utility;
  dayOffset: number;
  crewName: CrewName | null;
  stopIndex: number;
  site?: Partial<SiteFields>;
  job?: Partial<JobFields>;
  /** The first register's value before this job's visit. */
  lastReading?: number;
  hasEarlierVisits?: boolean;
  /** A second coordinator's offline edit, which loses against `job.instructions`. */
  conflictingInstructions?: string;
  isStarted?: boolean;
  visit?: VisitScenario;
  isApproved?: boolean;
  /** The job is reopened for today with this note. */
  reopenNote?: string;
}
