import { z } from "zod";
import { MAX_LABEL_LENGTH, MAX_READING_VALUE, MAX_REGISTER_COUNT } from "../limits";
import { createTextSchema } from "../values/fields";

export const readingValueSchema = z.number().min(0).max(MAX_READING_VALUE);

export const readingSchema = z.object({
  /** Empty for the unnamed register of a single-register meter. */
  register: createTextSchema(MAX_LABEL_LENGTH),
  value: readingValueSchema,
  unit: createTextSchema(MAX_LABEL_LENGTH),
});

export const readingsSchema = z.array(readingSchema).max(MAX_REGISTER_COUNT);

export type Reading = z.infer<typeof readingSchema>;
