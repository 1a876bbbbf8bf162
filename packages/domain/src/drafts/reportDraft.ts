import { z } from "zod";
import { mediaSchema } from "../records/media";
import { readingsSchema } from "../records/reading";
import { NO_ACCESS_REASONS, OUTCOMES } from "../records/report";
import { idSchema, timestampSchema, visitNumberSchema } from "../values/fields";

/** `valueText` is kept as typed and becomes a number when the report is closed. */
const draftReadingSchema = z.object({
  register: z.string(),
  valueText: z.string(),
  unit: z.string(),
});

/** `localUri` is relative to the app's document directory. */
export const draftMediaSchema = mediaSchema
  .pick({ id: true, kind: true, name: true, mime: true, bytes: true })
  .extend({ localUri: z.string() });

/** An unfinished report. It stays on the phone until it is closed, and `id` becomes the report's id. */
export const reportDraftSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  visitNumber: visitNumberSchema,
  startedAt: timestampSchema,
  expectedSerial: z.string().nullable(),
  previousReadings: readingsSchema,
  outcome: z.enum(OUTCOMES),
  noAccessReason: z.enum(NO_ACCESS_REASONS).nullable(),
  scannedSerial: z.string(),
  readings: z.array(draftReadingSchema),
  installedSerial: z.string(),
  installedReadings: z.array(draftReadingSchema),
  notes: z.string(),
  accessHint: z.string(),
  media: z.array(draftMediaSchema),
});

export type DraftReading = z.infer<typeof draftReadingSchema>;
export type DraftMedia = z.infer<typeof draftMediaSchema>;
export type ReportDraft = z.infer<typeof reportDraftSchema>;
