import { buildJobEditMutations, getNextOrder, getWorkdayKey } from "@meterway/domain";
import type { Job, Mutation } from "@meterway/domain";
import type { EditableJobFields, JobFormOutput } from "./jobFormSchema";

/** Creates a job at the end of its workday, after its site if that is new too. */
export function buildCreationMutations(
  { fields, site }: JobFormOutput,
  allJobs: readonly Job[],
  createId: () => string,
): Mutation[] {
  const isExistingSite = typeof site === "string";
  const siteId = isExistingSite ? site : createId();
  const payload = { ...fields, siteId, order: getNextOrder(allJobs, fields) };
  const jobMutation: Mutation = { entity: "job", entityId: createId(), op: "upsert", payload };
  return isExistingSite
    ? [jobMutation]
    : [{ entity: "site", entityId: siteId, op: "upsert", payload: site }, jobMutation];
}

/** Holds the fields that differ from `initialJob`. A moved job goes to the end of its new workday. */
export function buildUpdateMutations(
  initialJob: Job,
  fields: EditableJobFields,
  allJobs: readonly Job[],
): Mutation[] {
  const isMoved = getWorkdayKey(fields) !== getWorkdayKey(initialJob);
  const order = isMoved ? getNextOrder(allJobs, fields) : initialJob.order;
  return buildJobEditMutations(initialJob, { ...fields, order });
}
