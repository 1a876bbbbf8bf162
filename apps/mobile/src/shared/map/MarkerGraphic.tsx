import type { ReactElement } from "react";
import Svg from "react-native-svg";
import { JobPin } from "./JobPin";
import { MARKER_COLORS } from "../theme/mapColors";
import type { MapMarker } from "./MapMarker";
import { RoundMarker } from "./RoundMarker";
import { StatusRing } from "./StatusRing";

interface MarkerGraphicProps {
  marker: MapMarker;
  size: number;
}

export function MarkerGraphic({ marker, size }: MarkerGraphicProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {marker.kind === "job" && <JobPin marker={marker} />}
      {marker.kind === "cluster" && <StatusRing marker={marker} />}
      {marker.kind === "technician" && (
        <RoundMarker
          color={marker.isStale ? MARKER_COLORS.staleTechnician : MARKER_COLORS.technician}
          label={marker.initials}
        />
      )}
      {marker.kind === "ownPosition" && <RoundMarker color={MARKER_COLORS.ownPosition} />}
    </Svg>
  );
}
