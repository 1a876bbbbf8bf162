import type { Coordinates, JobStatus, Precision } from "@meterway/domain";

interface BaseMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
}

export interface JobMarker extends BaseMarker {
  kind: "job";
  status: JobStatus;
  precision: Precision;
  isSelected?: boolean;
  /** Shown instead of the status icon. */
  stopNumber?: number;
}

export interface ClusterMarker extends BaseMarker {
  kind: "cluster";
  count: number;
  statusCounts: Partial<Record<JobStatus, number>>;
}

interface TechnicianMarker extends BaseMarker {
  kind: "technician";
  initials: string;
  isStale: boolean;
}

interface OwnPositionMarker extends BaseMarker {
  kind: "ownPosition";
}

export type MapMarker = JobMarker | ClusterMarker | TechnicianMarker | OwnPositionMarker;
