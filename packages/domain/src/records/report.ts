import { z } from "zod";
import {
  MAX_ATTACHMENT_COUNT,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
} from "../limits";
import {
  accuracySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
  timestampSchema,
  visitNumberSchema,
} from "../values/fields";
import { readingsSchema } from "./reading";

export const OUTCOMES = ["done", "not_accessible", "meter_missing", "other"] as const;
export const NO_ACCESS_REASONS = ["nobody_home", "locked", "dog", "obstructed", "refused"] as const;
export const REVIEW_FLAGS = [
  "serial_mismatch",
  "lower_reading",
  "high_reading",
  "no_position",
  "far_from_meter",
  "wrong_clock",
] as const;

const installedMeterSchema = z.object({
  serial: createTextSchema(MAX_LABEL_LENGTH),
  readings: readingsSchema,
});

/** What the technician enters. For a replacement, `scannedSerial` and `readings` are the removed meter's. */
export const reportContentSchema = z.object({
  outcome: z.enum(OUTCOMES),
  scannedSerial: createTextSchema(MAX_LABEL_LENGTH).default(""),
  readings: readingsSchema.default([]),
  installedMeter: installedMeterSchema.nullable().default(null),
  noAccessReason: z.enum(NO_ACCESS_REASONS).nullable().default(null),
  accessHint: createOptionalTextSchema(MAX_NOTE_LENGTH).default(null),
  notes: createTextSchema(MAX_NOTE_LENGTH).default(""),
  photoIds: z.array(idSchema).max(MAX_PHOTO_COUNT).default([]),
  attachmentIds: z.array(idSchema).max(MAX_ATTACHMENT_COUNT).default([]),
});

export const reportFieldsSchema = reportContentSchema.extend({
  jobId: idSchema,
  visitNumber: visitNumberSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  accuracyM: accuracySchema.nullable().default(null),
  startedAt: timestampSchema,
  closedAt: timestampSchema,
  /** The site's serial and readings as the technician saw them. */
  expectedSerial: createOptionalTextSchema(MAX_LABEL_LENGTH),
  previousReadings: readingsSchema,
});

export const reportSchema = reportFieldsSchema.extend({
  ...recordShape,
  authorId: idSchema,
  serialMatch: z.boolean(),
  reviewFlags: z.array(z.enum(REVIEW_FLAGS)),
  /** From the closing position to the site's exact position; null if either is unknown. */
  distanceFromMeterM: z.number().nullable(),
  receivedAt: timestampSchema,
});

export type Outcome = (typeof OUTCOMES)[number];
export type NoAccessReason = (typeof NO_ACCESS_REASONS)[number];
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];
export type ReportContent = z.infer<typeof reportContentSchema>;
export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type Report = z.infer<typeof reportSchema>;
