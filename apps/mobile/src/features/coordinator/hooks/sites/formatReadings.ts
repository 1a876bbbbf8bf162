import type { Reading } from "@meterway/domain";
import type { Formatters } from "../../../../shared/format";

/** Returns one line for each register: "T1 5042 kWh". */
export function formatReadings(
  readings: Reading[],
  { formatReading }: Pick<Formatters, "formatReading">,
): string {
  return readings
    .map(({ register, value, unit }) => `${register} ${formatReading(value, unit)}`.trim())
    .join("\n");
}
