import { z } from "zod";
import { MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../limits";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  recordShape,
  timestampSchema,
} from "../values/fields";
import { readingsSchema } from "./reading";
import { reportSchema } from "./report";

export const siteFieldsSchema = z.object({
  address: createTextSchema(MAX_ADDRESS_LENGTH).min(1),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  precision: z.enum(["approximate", "exact"]),
  meterSerial: createOptionalTextSchema(MAX_LABEL_LENGTH),
  lastReadings: readingsSchema,
  /** The client's permanent id, which survives a meter replacement. */
  supplyPointId: createOptionalTextSchema(MAX_NAME_LENGTH),
  accessNotes: createOptionalTextSchema(MAX_NOTE_LENGTH),
  contactPhone: createOptionalTextSchema(MAX_LABEL_LENGTH),
});

const meterStateSchema = siteFieldsSchema.pick({ meterSerial: true, lastReadings: true }).extend({
  /** Null when the readings came from the client without a date. */
  lastReadingAt: timestampSchema.nullable(),
});

const lastVisitSchema = reportSchema
  .pick({ closedAt: true, outcome: true, noAccessReason: true, accessHint: true })
  .extend({
    /** Null after approval: nothing can replace the visit then, and an id is an eighth of a gzipped job. */
    unapprovedReportId: idSchema.nullable(),
  });

export const siteSchema = siteFieldsSchema.extend({
  ...recordShape,
  ...meterStateSchema.shape,
  /** The value of the first of `lastReadings`. */
  lastReading: z.number().nullable(),
  /** Copied from the latest report, so that the next visit can show it offline. */
  lastVisit: lastVisitSchema.nullable(),
  /** The meter state before `reportId` changed it. Reopen restores it; approval or another change clears it. */
  meterRollback: meterStateSchema.extend({ reportId: idSchema }).nullable(),
  updatedBy: idSchema,
  updatedAt: timestampSchema,
});

export type SiteFields = z.infer<typeof siteFieldsSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Precision = Site["precision"];
export type MeterState = z.infer<typeof meterStateSchema>;
export type LastVisit = z.infer<typeof lastVisitSchema>;
