import type { Job, Mutation, PlanningJob } from "@meterway/domain";
import { buildJob } from "./builders";

const KILOMETRES_PER_DEGREE = 111.32;

/** A job `northKm` north of a fixed point, or with no coordinates if `northKm` is null. */
export function buildPlanningJob(
  address: string,
  northKm: number | null,
  overrides: Partial<Job> = {},
): PlanningJob {
  const coordinates =
    northKm === null
      ? { lat: null, lng: null }
      : { lat: 45 + northKm / KILOMETRES_PER_DEGREE, lng: 11 };
  return { job: buildJob(overrides), site: { address, ...coordinates } };
}

export function listAddresses(jobs: PlanningJob[]): string[] {
  return jobs.map(({ site }) => site.address);
}

export function applyPayloads(jobs: Job[], mutations: Mutation[]): Job[] {
  const payloads = new Map(mutations.map(({ entityId, payload }) => [entityId, payload]));
  return jobs.map((job) => ({ ...job, ...payloads.get(job.id) }) as Job);
}
