import { JOB_STATUSES } from "@meterway/domain";
import type { JobStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { Circle, G } from "react-native-svg";
import { getStatusColor, MARKER_COLORS } from "../theme/mapColors";
import type { ClusterMarker } from "./MapMarker";
import { MarkerLabel } from "./MarkerLabel";

const RING_RADIUS = 19;
const RING_WIDTH = 5.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const GAP_LENGTH = 1.5;
/** In degrees. A circle's stroke starts at its right. */
const TOP_ANGLE = -90;
/** Keeps one failed job among hundreds visible. */
const MIN_ARC_LENGTH = 5;

interface StatusRingProps {
  marker: ClusterMarker;
}

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A cluster's count inside a ring that has one arc for each status of its jobs. */
export function StatusRing({ marker: { count, statusCounts } }: StatusRingProps): ReactElement {
  const statuses = JOB_STATUSES.filter((status) => statusCounts[status]);
  const lengthPerJob = (RING_LENGTH - statuses.length * MIN_ARC_LENGTH) / count;
  const getArcLength = (status: JobStatus): number =>
    MIN_ARC_LENGTH + (statusCounts[status] ?? 0) * lengthPerJob;
  const gapLength = statuses.length > 1 ? GAP_LENGTH : 0;

  function getStartAngle(index: number): number {
    const length = statuses.slice(0, index).reduce((sum, status) => sum + getArcLength(status), 0);
    return TOP_ANGLE + (360 * length) / RING_LENGTH;
  }

  return (
    <G>
      <Circle cx={24} cy={24} r={24} fill={MARKER_COLORS.contrast} />
      {statuses.map((status, index) => (
        <Circle
          key={status}
          cx={24}
          cy={24}
          r={RING_RADIUS}
          fill="none"
          stroke={getStatusColor(status)}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[getArcLength(status) - gapLength, RING_LENGTH]}
          transform={`rotate(${getStartAngle(index)} 24 24)`}
        />
      ))}
      <MarkerLabel text={abbreviateCount(count)} centerY={24} color={MARKER_COLORS.clusterLabel} />
    </G>
  );
}
