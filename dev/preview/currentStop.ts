import { hasCoordinates } from "@meterway/domain";
import type { Coordinates, Job, ReportDraft, Site } from "@meterway/domain";
import { selectNextStop } from "../../apps/mobile/src/features/technician/selectors/nextStop";
import { selectDrafts, selectJobById, selectSiteById } from "../../apps/mobile/src/store";
import type { SessionState } from "../../apps/mobile/src/sync/session/SessionState";
import { TOWN_CENTER } from "../standins/map/viewport";
import { DEFAULT_METER } from "../standins/meterFaceplate";
import type { Meter } from "../standins/meterFaceplate";

const CONSUMPTION_SINCE_LAST_READING = 42;
const INSTALLED_METER_SERIAL = "27WM900142";
/** About four metres when added to both coordinates. */
const POSITION_OFFSET_DEGREES = 0.00003;

interface Stop {
  job?: Job;
  site?: Site;
  draft?: ReportDraft;
}

/** The simulated technician is at the job of the newest draft, or else at the next stop. */
function findCurrentStop(session: SessionState): Stop {
  if (session.status !== "signedIn") {
    return {};
  }
  const state = session.workspace.store.getState();
  const [draft] = [...selectDrafts(state)].sort((first, second) =>
    second.startedAt.localeCompare(first.startedAt),
  );
  const job = selectJobById(state, draft?.jobId) ?? selectNextStop(state);
  return { job, draft, site: selectSiteById(state, job?.siteId) };
}

export function getMeterInView(session: SessionState): Meter {
  const { job, site, draft } = findCurrentStop(session);
  const lastReading = site?.lastReadings[0];
  const unit = lastReading?.unit ?? DEFAULT_METER.unit;
  // In a replacement, the new meter comes into view once the removed one is recorded.
  if (job?.type === "replacement" && draft?.scannedSerial) {
    return { serial: INSTALLED_METER_SERIAL, reading: 0, unit };
  }
  return {
    serial: site?.meterSerial ?? DEFAULT_METER.serial,
    reading: lastReading
      ? lastReading.value + CONSUMPTION_SINCE_LAST_READING
      : DEFAULT_METER.reading,
    unit,
  };
}

export function getTechnicianPosition(session: SessionState): Coordinates {
  const { site } = findCurrentStop(session);
  const { lat, lng } = site && hasCoordinates(site) ? site : TOWN_CENTER;
  return { lat: lat + POSITION_OFFSET_DEGREES, lng: lng + POSITION_OFFSET_DEGREES };
}
