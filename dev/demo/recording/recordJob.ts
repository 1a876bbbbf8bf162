import type { Job, JobFields, SiteFields } from "@meterway/domain";
import { CLIENTS } from "../clients";
import { COMPANY_CREATION_TIME } from "../DemoCalendar";
import type { DemoTime } from "../DemoCalendar";
import type { DemoRecorder } from "../DemoRecorder";
import { DEMO_LOGINS } from "../logins";
import type { JobScenario } from "../scenarios/JobScenario";
import { getCyclicItem } from "../sequences";
import { SECOND_COORDINATOR } from "../staff";
import { getHouseCoordinates } from "../town";
import { computeConsumption, recordVisit } from "./recordVisit";

const EARLIER_VISIT_DAY_OFFSETS = [-364, -273, -182, -91];
const FIRST_WORK_ORDER_NUMBER = 4200;
const ORDER_GAP = 1024;
const OFFICE_OPENING_TIME: DemoTime = { dayOffset: 0, minuteOfDay: 7 * 60 + 15 };

const ACCESS_NOTES = [
  "Cabinet in the courtyard. Square key.",
  "Under the stairs. Ring the caretaker.",
  "Gate code 4471.",
  "In the shop's storeroom. Closed from 13:00 to 15:00.",
  "Left of the garage, behind the hedge.",
];

const INSTRUCTIONS: Record<JobFields["type"], string> = {
  reading: "",
  replacement: "Record both meters, and test for leaks before you leave.",
  inspection: "Check the seals and the enclosure.",
  repair: "The customer reports a drip at the inlet valve.",
};

function listEarlierVisits(scenario: JobScenario): JobScenario[] {
  const hasVisits = scenario.hasEarlierVisits && CLIENTS[scenario.utility].previousContractCode;
  return (hasVisits ? EARLIER_VISIT_DAY_OFFSETS : []).map((dayOffset) => ({
    ...scenario,
    dayOffset,
    isStarted: false,
    visit: {},
    isApproved: true,
  }));
}

/** Returns the site as it was before its earlier visits. `jobIndex` varies the generated values. */
function buildSiteFields(scenario: JobScenario, jobIndex: number): SiteFields {
  const { street, houseNumber, lastReading = 4200 + ((jobIndex * 613) % 5000) } = scenario;
  const { serialLetters, supplyPointPrefix, registers, unit } = CLIENTS[scenario.utility];
  const initialValue = listEarlierVisits(scenario).reduce(
    (value, visit) => value - computeConsumption(visit),
    lastReading,
  );
  return {
    address: `${houseNumber} ${street}`,
    ...getHouseCoordinates(street, houseNumber),
    precision: jobIndex % 4 === 0 ? "approximate" : "exact",
    meterSerial: `${15 + (jobIndex % 9)}${serialLetters}${100_000 + ((jobIndex * 79_193) % 900_000)}`,
    lastReadings: registers.map((register, registerIndex) => ({
      register,
      value: Math.round(initialValue / (registerIndex + 1)),
      unit,
    })),
    supplyPointId: `${supplyPointPrefix}${310_000 + jobIndex * 37}`,
    accessNotes: jobIndex % 3 === 0 ? getCyclicItem(ACCESS_NOTES, jobIndex) : null,
    contactPhone: jobIndex % 5 === 0 ? `+39 02 5550 ${1000 + jobIndex}` : null,
    ...scenario.site,
  };
}

function recordPlanning(
  recorder: DemoRecorder,
  { dayOffset, crewName, stopIndex, utility }: JobScenario,
  fields: Partial<JobFields>,
): Job {
  const planningDayOffset = Math.min(dayOffset - 1, CLIENTS[utility].startDayOffset);
  const planningTime = { dayOffset: planningDayOffset, minuteOfDay: 15 * 60 };
  return recorder.upsertRecord(DEMO_LOGINS.coordinator, planningTime, {
    entity: "job",
    payload: {
      type: "reading",
      plannedDate: recorder.calendar.getDate(dayOffset),
      crewId: crewName && recorder.getCrewId(crewName),
      order: (stopIndex + 1) * ORDER_GAP,
      ...fields,
    },
  });
}

function recordOfficeEdits(recorder: DemoRecorder, job: Job, scenario: JobScenario): void {
  if (scenario.reopenNote) {
    recorder.upsertRecord(DEMO_LOGINS.coordinator, OFFICE_OPENING_TIME, {
      entity: "job",
      entityId: job.id,
      payload: { status: "reopened", reopenNote: scenario.reopenNote },
    });
  }
  if (scenario.conflictingInstructions) {
    recorder.upsertRecord(SECOND_COORDINATOR, OFFICE_OPENING_TIME, {
      entity: "job",
      entityId: job.id,
      payload: { instructions: scenario.conflictingInstructions },
      previousValues: { instructions: "" },
    });
  }
}

/** Records the site, its earlier visits, the job and all that has happened to it. */
export function recordJob(recorder: DemoRecorder, scenario: JobScenario, jobIndex: number): void {
  const { contractCode, previousContractCode = contractCode } = CLIENTS[scenario.utility];
  const { id: siteId } = recorder.upsertRecord(DEMO_LOGINS.coordinator, COMPANY_CREATION_TIME, {
    entity: "site",
    payload: buildSiteFields(scenario, jobIndex),
  });

  for (const earlierVisit of listEarlierVisits(scenario)) {
    const contractId = recorder.getContractId(previousContractCode);
    const earlierJob = recordPlanning(recorder, earlierVisit, { siteId, contractId });
    recordVisit(recorder, earlierJob, earlierVisit);
  }

  const job = recordPlanning(recorder, scenario, {
    siteId,
    contractId: recorder.getContractId(contractCode),
    clientReference: `WO-00${FIRST_WORK_ORDER_NUMBER + jobIndex}`,
    instructions: INSTRUCTIONS[scenario.job?.type ?? "reading"],
    ...scenario.job,
  });
  recordVisit(recorder, job, scenario);
  recordOfficeEdits(recorder, job, scenario);
}
