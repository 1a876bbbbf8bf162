import { z } from "zod";
import { idSchema, timestampSchema } from "../values/fields";

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  exportFormat: z.literal("csv"),
  /** IANA name. "Today", the technician's date window and export ranges use this zone. */
  timeZone: z.string(),
  createdAt: timestampSchema,
});

export type Company = z.infer<typeof companySchema>;
