import type { JobStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { getStatusColor, MARKER_COLORS } from "../theme/mapColors";
import type { JobMarker } from "./MapMarker";
import { MarkerLabel } from "./MarkerLabel";

const PIN_PATH = "M24 45C19 39 9 29.5 9 19a15 15 0 0 1 30 0c0 10.5-10 20-15 26Z";

/** Stroked paths, not the icon font: a marker's bitmap can be captured before a font has loaded. */
const STATUS_ICON_PATHS: Record<JobStatus, string> = {
  unassigned: "M18 13h12v12H18ZM18 20h3l1.5 2h3l1.5-2h3",
  planned: "M24 12a7 7 0 0 0 0 14a7 7 0 0 0 0-14M24 15.5V19.5l2.8 1.7",
  in_progress: "M21.5 14.5v9l7-4.5ZM23 17v4l3-2Z",
  completed: "M18.5 19.5l3.7 3.7l7.3-7.7",
  approved: "M15.5 19.5l3.5 3.5M22 19l4-4M20.5 19.5l3.5 3.5l8-8",
  failed: "M19.5 14.5l9 9M28.5 14.5l-9 9",
  reopened: "M18.5 20a5.5 5.5 0 1 0 5.5-5.5h-2M24 11.8l-2.7 2.7l2.7 2.7",
};

interface JobPinProps {
  marker: JobMarker;
}

export function JobPin({ marker }: JobPinProps): ReactElement {
  const statusColor = getStatusColor(marker.status);
  const isExact = marker.precision === "exact";
  const fillColor = isExact ? statusColor : MARKER_COLORS.contrast;
  const strokeColor = isExact ? MARKER_COLORS.contrast : statusColor;

  return (
    <G strokeLinejoin="round">
      <Path
        d={PIN_PATH}
        fill={fillColor}
        stroke={MARKER_COLORS.contrast}
        strokeWidth={isExact ? 2.6 : 5.2}
      />
      {!isExact && (
        <Path
          d={PIN_PATH}
          fill="none"
          stroke={statusColor}
          strokeWidth={2.6}
          strokeDasharray="4.6 3.2"
        />
      )}
      {marker.stopNumber === undefined ? (
        <Path
          d={STATUS_ICON_PATHS[marker.status]}
          fill="none"
          stroke={strokeColor}
          strokeWidth={1.9}
          strokeLinecap="round"
        />
      ) : (
        <MarkerLabel text={String(marker.stopNumber)} centerY={19.5} color={strokeColor} />
      )}
    </G>
  );
}
