import { getCalendarDate } from "@meterway/domain";
import type { CompanyWrite } from "../../apps/server/src/records/runCompanyWrite";

/** Puts each technician who has closed one of today's jobs on shift, near their last report. */
export async function startDemoShifts(write: CompanyWrite, timeZone: string): Promise<void> {
  // The offset of about 45 m keeps the technician's marker off the job's pin.
  await write.client.query(
    `INSERT INTO shifts (company_id, user_id, shift_date, lat, lng, accuracy_m, position_at)
     SELECT DISTINCT ON (author_id)
       jobs.company_id, author_id, planned_date, lat + 0.0004, lng, accuracy_m, $3::timestamptz
     FROM jobs JOIN reports ON reports.company_id = jobs.company_id AND reports.id = jobs.report_id
     WHERE jobs.company_id = $1 AND planned_date = $2 AND lat IS NOT NULL
     ORDER BY author_id, closed_at DESC
     ON CONFLICT (company_id, user_id) DO UPDATE
     SET shift_date = excluded.shift_date, lat = excluded.lat, lng = excluded.lng,
       accuracy_m = excluded.accuracy_m, position_at = excluded.position_at`,
    [write.companyId, getCalendarDate(write.now, timeZone), write.now],
  );
}
