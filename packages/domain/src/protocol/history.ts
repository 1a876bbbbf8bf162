import { z } from "zod";
import { MAX_ADDRESS_LENGTH } from "../limits";
import { JOB_STATUSES } from "../records/job";
import { createTextSchema, idSchema } from "../values/fields";
import { pullResponseSchema } from "./sync";

export const MIN_SITE_QUERY_LENGTH = 2;

/** The reply of `GET /jobs/:id` and `GET /sites/:id/history`: jobs, newest first, with their records. */
export const jobRecordsSchema = pullResponseSchema.pick({
  jobs: true,
  sites: true,
  reports: true,
  media: true,
});

/** The query of `GET /contracts/:id/jobs`. `after` is the id of the previous page's last job. */
export const contractJobsQuerySchema = z.object({
  after: idSchema.optional(),
  status: z.enum(JOB_STATUSES).optional(),
});

export const contractJobsResponseSchema = jobRecordsSchema.extend({ hasMore: z.boolean() });

/** `GET /sites` finds the sites whose address, serial or supply point id hold every word of `query`. */
export const siteSearchQuerySchema = z.object({
  query: createTextSchema(MAX_ADDRESS_LENGTH).min(MIN_SITE_QUERY_LENGTH),
});

export const siteSearchResponseSchema = pullResponseSchema.pick({ sites: true });

export type JobRecords = z.infer<typeof jobRecordsSchema>;
export type ContractJobsQuery = z.infer<typeof contractJobsQuerySchema>;
export type ContractJobsResponse = z.infer<typeof contractJobsResponseSchema>;
export type SiteSearchResponse = z.infer<typeof siteSearchResponseSchema>;
