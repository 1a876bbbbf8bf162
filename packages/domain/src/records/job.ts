import { z } from "zod";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../limits";
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  recordShape,
  timestampSchema,
  visitNumberSchema,
} from "../values/fields";

export const JOB_TYPES = ["reading", "replacement", "inspection", "repair"] as const;
export const JOB_STATUSES = [
  "unassigned",
  "planned",
  "in_progress",
  "completed",
  "failed",
  "approved",
  "reopened",
] as const;

export const jobFieldsSchema = z.object({
  contractId: idSchema,
  siteId: idSchema,
  type: z.enum(JOB_TYPES),
  plannedDate: calendarDateSchema,
  crewId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  order: z.int32(),
  instructions: createTextSchema(MAX_NOTE_LENGTH),
  /** The client's work order number, unique in a contract. */
  clientReference: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const jobSchema = jobFieldsSchema.extend({
  ...recordShape,
  status: z.enum(JOB_STATUSES),
  /** Starts at 1; Reopen adds 1. */
  visitNumber: visitNumberSchema,
  reopenNote: createOptionalTextSchema(MAX_NOTE_LENGTH),
  /** The current visit's report: the first `done` one received, else the first. */
  reportId: idSchema.nullable(),
  /** Jobs are soft-deleted, because a report may still arrive for them. */
  deletedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type JobType = (typeof JOB_TYPES)[number];
export type JobStatus = (typeof JOB_STATUSES)[number];
export type JobFields = z.infer<typeof jobFieldsSchema>;
export type Job = z.infer<typeof jobSchema>;
export type Assignment = Pick<Job, "crewId" | "assigneeId">;
