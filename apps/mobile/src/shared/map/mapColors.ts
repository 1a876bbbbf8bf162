import type { JobStatus } from "@meterway/domain";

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
  contrast: "#ffffff",
  cluster: "#0f766e",
  technician: "#0f172a",
  staleTechnician: "#64748b",
  ownPosition: "#2563eb",
  selection: "#2dd4bf",
  accuracyCircle: "rgba(59, 110, 246, 0.16)",
};

export const PIN_COLORS: Record<JobStatus, string> = {
  unassigned: "#526175",
  planned: "#1d4ed8",
  in_progress: "#b45309",
  completed: "#15803d",
  approved: "#0f766e",
  failed: "#b91c1c",
  reopened: "#6d28d9",
};
