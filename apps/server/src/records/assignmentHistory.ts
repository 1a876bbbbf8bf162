import type { Crew, Job } from "@meterway/domain";
import type { CompanyWrite } from "./runCompanyWrite";

/** Records the crew and assignee of `jobs`, which may list several states of one job. */
export async function insertAssignments(write: CompanyWrite, jobs: Job[]): Promise<void> {
  if (jobs.length > 0) {
    await write.client.query(
      `INSERT INTO job_assignment_history (company_id, job_id, crew_or_user_id)
       SELECT $1, id, crew_or_user_id
       FROM json_to_recordset($2) AS jobs(id uuid, "crewId" uuid, "assigneeId" uuid),
         unnest(ARRAY["crewId", "assigneeId"]) AS crew_or_user_id
       WHERE crew_or_user_id IS NOT NULL
       ON CONFLICT DO NOTHING`,
      [write.companyId, JSON.stringify(jobs, ["id", "crewId", "assigneeId"])],
    );
  }
}

/** Records the members of `crews`, which may list several states of one crew. */
export async function insertMemberships(write: CompanyWrite, crews: Crew[]): Promise<void> {
  if (crews.length > 0) {
    await write.client.query(
      `INSERT INTO crew_membership_history (company_id, crew_id, user_id)
       SELECT $1, id, unnest("memberIds")
       FROM json_to_recordset($2) AS crews(id uuid, "memberIds" uuid[])
       ON CONFLICT DO NOTHING`,
      [write.companyId, JSON.stringify(crews, ["id", "memberIds"])],
    );
  }
}
