import type { ReportFlag } from "@meterway/domain";
import type { IconName } from "../../shared/theme";

export const FLAG_ICONS: Record<ReportFlag, IconName> = {
  serial_mismatch: "report-problem",
  lower_reading: "trending-down",
  high_reading: "trending-up",
  no_position: "location-off",
  far_from_meter: "wrong-location",
  wrong_clock: "schedule",
  photos_missing: "hide-image",
};
