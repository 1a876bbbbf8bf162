import { z } from "zod";
import { MAX_PUSH_ITEM_COUNT } from "../limits";
import { conflictSchema } from "../records/conflict";
import { contractProgressSchema, contractSchema } from "../records/contract";
import { crewSchema } from "../records/crew";
import { jobSchema } from "../records/job";
import { mediaSchema } from "../records/media";
import { reportSchema } from "../records/report";
import { siteSchema } from "../records/site";
import { userSchema } from "../records/user";
import { idSchema, timestampSchema } from "../values/fields";
import { errorDetailsSchema } from "./errors";

/** Only `id` is checked here. Each item is parsed on its own, so a faulty one blocks no other. */
export const pushRequestSchema = z.object({
  items: z
    .array(z.unknown())
    .max(MAX_PUSH_ITEM_COUNT)
    .pipe(z.array(z.looseObject({ id: idSchema }))),
});

const pushResultSchema = z.discriminatedUnion("status", [
  z.object({ id: idSchema, status: z.enum(["applied", "conflict"]), version: z.int().optional() }),
  z.object({ id: idSchema, status: z.literal("rejected"), error: errorDetailsSchema }),
]);

const recordChangesSchema = z.object({
  jobs: z.array(jobSchema),
  sites: z.array(siteSchema),
  reports: z.array(reportSchema),
  contracts: z.array(contractSchema),
  crews: z.array(crewSchema),
  users: z.array(userSchema),
  /** Jobs that were deleted or have left the user's scope. */
  removedJobIds: z.array(idSchema),
});

/** Holds the current state of every record that an acknowledged item touched, also for a repeated item. */
export const pushResponseSchema = recordChangesSchema.extend({
  results: z.array(pushResultSchema),
  serverTime: timestampSchema,
});

export const pullResponseSchema = recordChangesSchema.extend({
  cursor: z.string(),
  /** True on every page of a full sync. After its last page, records that it did not list are gone. */
  isFullSync: z.boolean(),
  /** True on the first page of a full sync, which may interrupt an unfinished one. */
  isFullSyncStart: z.boolean(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  /** Changes when the server is restored from a backup. */
  syncEpoch: z.string(),
  media: z.array(mediaSchema),
  /** A technician's own conflicts, or the whole company's for the office. */
  conflicts: z.array(conflictSchema),
  /** Office roles only. */
  contractProgress: z.array(contractProgressSchema),
});

export type PushResult = z.infer<typeof pushResultSchema>;
export type RecordChanges = z.infer<typeof recordChangesSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
