import type { JobStatus } from "@meterway/domain";
import { fixedColors, lightPalette } from "./palettes";
import { STATUS_APPEARANCE } from "./statusAppearance";

export const LIGHT_BASE_MAP_COLORS = {
  land: "#e6ebe7",
  building: "#cdd6d0",
  road: "#ffffff",
  park: "#c8e6cb",
  water: "#b5d9f0",
  label: "#526175",
};

export type BaseMapColors = typeof LIGHT_BASE_MAP_COLORS;

export const DARK_BASE_MAP_COLORS: BaseMapColors = {
  land: "#111d1c",
  building: "#29403d",
  road: "#263836",
  park: "#15352a",
  water: "#14304a",
  label: "#9db4b0",
};

/** Markers have a white outline, so one set of colours serves both base maps. */
export const MARKER_COLORS = {
  contrast: fixedColors.onSolid,
  clusterLabel: fixedColors.operatorMarker,
  technician: fixedColors.operatorMarker,
  staleTechnician: "#64748b",
  ownPosition: "#2563eb",
  accuracyCircle: "rgba(59, 110, 246, 0.16)",
};

export function getStatusColor(status: JobStatus): string {
  return lightPalette.tones[STATUS_APPEARANCE[status].tone].solid;
}
