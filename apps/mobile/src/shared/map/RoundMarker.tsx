import type { ReactElement } from "react";
import { Circle, G } from "react-native-svg";
import { MARKER_COLORS } from "../theme/mapColors";
import { MarkerLabel } from "./MarkerLabel";

interface RoundMarkerProps {
  color: string;
  label?: string;
}

export function RoundMarker({ color, label }: RoundMarkerProps): ReactElement {
  return (
    <G>
      <Circle cx={24} cy={24} r={24} fill={color} opacity={0.22} />
      <Circle
        cx={24}
        cy={24}
        r={label ? 17.5 : 12}
        fill={color}
        stroke={MARKER_COLORS.contrast}
        strokeWidth={2.6}
      />
      {label !== undefined && (
        <MarkerLabel text={label} centerY={24} color={MARKER_COLORS.contrast} />
      )}
    </G>
  );
}
