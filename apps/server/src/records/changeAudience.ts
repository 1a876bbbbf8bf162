import type { WriteTarget } from "../db/RecordTable";
import { getOnlyRow } from "../db/rows";

interface ChangeAudience {
  hasChanges: boolean;
  /** Changed users, and the present and previous assignees and crew members of changed jobs. */
  userIds: string[];
}

export async function selectChangeAudience(write: WriteTarget): Promise<ChangeAudience> {
  const result = await write.client.query<ChangeAudience>({
    name: "select_change_audience",
    text: `
      WITH changed_jobs AS (
        SELECT id FROM jobs WHERE company_id = $1 AND change_seq = $2
      ), affected AS (
        SELECT unnest(ARRAY(
          SELECT crew_or_user_id FROM job_assignment_history
          WHERE company_id = $1 AND job_id = changed_jobs.id
        )) AS id FROM changed_jobs
        UNION SELECT id FROM users WHERE company_id = $1 AND change_seq = $2
        UNION SELECT id FROM crews WHERE company_id = $1 AND change_seq = $2
      )
      SELECT
        ARRAY(
          SELECT DISTINCT unnest(coalesce(crews.member_ids, ARRAY[affected.id]))
          FROM affected LEFT JOIN crews ON crews.company_id = $1 AND crews.id = affected.id
        ) AS "userIds",
        EXISTS (SELECT FROM changed_jobs) OR EXISTS (SELECT FROM affected)
          OR EXISTS (SELECT FROM contracts WHERE company_id = $1 AND change_seq = $2)
          OR EXISTS (SELECT FROM conflicts WHERE company_id = $1 AND change_seq = $2) AS "hasChanges"`,
    values: [write.companyId, write.changeSeq],
  });
  return getOnlyRow(result);
}
