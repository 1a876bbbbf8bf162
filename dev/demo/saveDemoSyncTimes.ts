import type { CompanyWrite } from "../../apps/server/src/records/runCompanyWrite";
import { DEMO_LOGINS } from "./logins";

/** Gives each active user a last sync, a few minutes apart. The technician without jobs is new and has none. */
export async function saveDemoSyncTimes(write: CompanyWrite): Promise<void> {
  await write.client.query(
    `UPDATE users SET last_sync_at = $2::timestamptz - numbered.position * interval '4 minutes'
    FROM (
      SELECT id, row_number() OVER (ORDER BY email) AS position
      FROM users WHERE company_id = $1 AND active AND email <> $3
    ) AS numbered
    WHERE users.id = numbered.id`,
    [write.companyId, write.now, DEMO_LOGINS.technicianWithoutJobs.email],
  );
}
