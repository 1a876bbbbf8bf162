import { z } from "zod";

const conditionsSchema = z
  .object({
    camera: z.enum(["denied", "busy", "failing", "covered"]),
    location: z.enum(["denied", "reduced", "poor", "none", "distant"]),
    maps: z.enum(["none", "failing"]),
    network: z.enum(["offline"]),
    storage: z.enum(["low", "full", "unreadable", "stalled"]),
    serial: z.string(),
    barcode: z.string(),
  })
  .partial();

/** The simulated state of the device. README.md describes the query parameters. */
export type DeviceConditions = z.infer<typeof conditionsSchema>;

export function parseConditions(query: string): DeviceConditions {
  return conditionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
