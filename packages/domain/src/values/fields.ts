import { z } from "zod";
import { MAX_EMAIL_LENGTH } from "../limits";

/** PostgreSQL can store neither NUL nor an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF]*$/u;

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const calendarDateSchema = z.iso.date().startsWith("20", "Year must be 2000 to 2099");
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().nonnegative();
export const visitNumberSchema = z.int32().min(1);
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

/** Fields of every synced record. */
export const recordShape = { id: idSchema, companyId: idSchema, version: z.int() };

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .regex(STORABLE_TEXT_PATTERN, "Text contains NUL or an unpaired surrogate");
}

/** Text that may be absent. An empty string becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => (text === "" ? null : text));
}
