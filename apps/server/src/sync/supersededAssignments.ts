import type { Crew, Job } from "@meterway/domain";
import type { CompanyWrite } from "../records/runCompanyWrite";

/** States that a later item of the same push replaced, and that are therefore never stored. */
export interface SupersededRecords {
  jobs: Job[];
  crews: Crew[];
}

/** After a restore, one push repeats days of planning, and technicians have worked on each step of it. */
export async function insertSupersededAssignments(
  { client, companyId }: CompanyWrite,
  { jobs, crews }: SupersededRecords,
): Promise<void> {
  if (jobs.length > 0) {
    await client.query(
      `INSERT INTO job_assignment_history (company_id, job_id, crew_or_user_id)
       SELECT $1, id, crew_or_user_id
       FROM json_to_recordset($2) AS jobs(id uuid, "crewId" uuid, "assigneeId" uuid),
         unnest(ARRAY["crewId", "assigneeId"]) AS crew_or_user_id
       WHERE crew_or_user_id IS NOT NULL
       ON CONFLICT DO NOTHING`,
      [companyId, JSON.stringify(jobs, ["id", "crewId", "assigneeId"])],
    );
  }
  if (crews.length > 0) {
    await client.query(
      `INSERT INTO crew_membership_history (company_id, crew_id, user_id)
       SELECT $1, id, unnest("memberIds")
       FROM json_to_recordset($2) AS crews(id uuid, "memberIds" uuid[])
       ON CONFLICT DO NOTHING`,
      [companyId, JSON.stringify(crews, ["id", "memberIds"])],
    );
  }
}
