import { randomUUID } from "node:crypto";
import { reportContentSchema } from "@meterway/domain";
import type { Job, PayloadOf, Site } from "@meterway/domain";
import { CLIENTS } from "../clients";
import type { DemoTime } from "../DemoCalendar";
import type { DemoRecorder } from "../DemoRecorder";
import { DEMO_LOGINS } from "../logins";
import type { JobScenario, VisitScenario } from "../scenarios/JobScenario";
import { getCyclicItem } from "../sequences";
import { CREW_MEMBERS } from "../staff";
import { getHouseCoordinates, moveCoordinates } from "../town";

const FIRST_STOP_MINUTE = 7 * 60 + 48;
const MINUTES_PER_STOP = 19;
const VISIT_DURATION_MINUTES = 7;
const CONSUMPTION_FACTORS = [1, 1.24, 0.93, 0.81, 1.1];

/** Returns a plausible consumption for the quarter that ends on `dayOffset`. */
export function computeConsumption({ utility, houseNumber, dayOffset }: JobScenario): number {
  const factor = getCyclicItem(CONSUMPTION_FACTORS, houseNumber + Math.abs(dayOffset));
  return Math.round(CLIENTS[utility].quarterlyConsumption * factor);
}

function getStopTime({ dayOffset, stopIndex }: JobScenario, minutesAfterStart: number): DemoTime {
  const minuteOfDay = FIRST_STOP_MINUTE + stopIndex * MINUTES_PER_STOP + minutesAfterStart;
  return { dayOffset, minuteOfDay };
}

function buildMeterFields(
  job: Job,
  site: Site,
  scenario: JobScenario,
): Partial<PayloadOf<"report">> {
  const consumption = scenario.visit?.consumption ?? computeConsumption(scenario);
  const serial = site.meterSerial ?? "";
  const installedMeter = {
    serial: serial.replace(/^\d\d/, "26"),
    readings: site.lastReadings.map((reading) => ({ ...reading, value: 0 })),
  };
  const photoCount = scenario.hasEarlierVisits ? 2 : 1;
  return {
    scannedSerial: serial,
    readings: site.lastReadings.map((last) => ({ ...last, value: last.value + consumption })),
    installedMeter: job.type === "replacement" ? installedMeter : null,
    // Rendering photos dominates the seeding time, so approved reports have none.
    photoIds: scenario.isApproved ? [] : Array.from({ length: photoCount }, () => randomUUID()),
  };
}

function buildReport(
  recorder: DemoRecorder,
  job: Job,
  scenario: JobScenario,
  visit: VisitScenario,
): PayloadOf<"report"> {
  const { street, houseNumber } = scenario;
  const site = recorder.findRecord("site", ({ id }) => id === job.siteId);
  const outcome = visit.report?.outcome ?? "done";
  const distanceM = visit.distanceFromMeterM ?? 3 + (houseNumber % 7);
  return {
    ...reportContentSchema.parse({ outcome }),
    ...moveCoordinates(getHouseCoordinates(street, houseNumber), distanceM, 0),
    jobId: job.id,
    accuracyM: 4 + (houseNumber % 9),
    startedAt: recorder.calendar.getTimestamp(getStopTime(scenario, 0)),
    closedAt: recorder.calendar.getTimestamp(getStopTime(scenario, VISIT_DURATION_MINUTES)),
    attachmentIds: visit.hasAttachment ? [randomUUID()] : [],
    ...(outcome === "done" && buildMeterFields(job, site, scenario)),
    ...visit.report,
  };
}

/** Records as much of Start, Close and Approve as `scenario` describes. */
export function recordVisit(recorder: DemoRecorder, job: Job, scenario: JobScenario): void {
  const { crewName, visit } = scenario;
  if (crewName === null) {
    return;
  }
  const members = CREW_MEMBERS[crewName];
  const [lead] = members;
  const jobKey = { entity: "job", entityId: job.id } as const;

  if (scenario.isStarted) {
    const payload = { status: "in_progress" } as const;
    recorder.upsertRecord(lead, getStopTime(scenario, 0), { ...jobKey, payload });
  }
  if (!visit) {
    return;
  }
  if (visit.reassignedTo) {
    const payload = { crewId: recorder.getCrewId(visit.reassignedTo) };
    recorder.upsertRecord(DEMO_LOGINS.coordinator, getStopTime(scenario, 0), {
      ...jobKey,
      payload,
    });
  }

  const authors = visit.isDuplicated ? members : [lead];
  const reports = authors.map((author) => ({
    author,
    payload: buildReport(recorder, job, scenario, visit),
  }));
  for (const { author, payload } of reports) {
    if (visit.hasMissingPhoto) {
      const photoId = randomUUID();
      payload.photoIds.push(photoId);
      recorder.missingPhotoIds.add(photoId);
    }
    const closingTime = getStopTime(scenario, VISIT_DURATION_MINUTES);
    recorder.upsertRecord(author, closingTime, { entity: "report", payload });
  }

  if (scenario.isApproved) {
    const reviewTime = { dayOffset: scenario.dayOffset, minuteOfDay: 17 * 60 };
    const payload = { status: "approved" } as const;
    recorder.upsertRecord(DEMO_LOGINS.coordinator, reviewTime, { ...jobKey, payload });
  }
}
