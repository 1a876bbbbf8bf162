import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import type { MapViewProps } from "../../../apps/mobile/src/platform/map/MapProvider";
import {
  DARK_BASE_MAP_COLORS,
  LIGHT_BASE_MAP_COLORS,
  MARKER_COLORS,
} from "../../../apps/mobile/src/shared/theme/mapColors";
import { buildTownPaths, GRID_ROTATION_DEGREES } from "./townPaths";
import { toViewPoint } from "./viewport";
import type { Viewport } from "./viewport";

const RIVER_WIDTH_M = 110;

interface TownDrawingProps {
  viewport: Viewport;
  accuracyCircle: MapViewProps["accuracyCircle"];
}

export function TownDrawing({ viewport, accuracyCircle }: TownDrawingProps): ReactElement {
  const colors = useTheme().dark ? DARK_BASE_MAP_COLORS : LIGHT_BASE_MAP_COLORS;
  const { width, height, metersPerPoint } = viewport;
  const paths = buildTownPaths(viewport);
  const streetWidth = Math.max(2, 8 / metersPerPoint);
  const circleCenter = accuracyCircle && toViewPoint(viewport, accuracyCircle.center);

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.land} />
      <G
        fill="none"
        transform={`translate(${width / 2} ${height / 2}) rotate(${GRID_ROTATION_DEGREES})`}
      >
        <Path d={paths.parks} fill={colors.park} />
        <Path d={paths.streets} stroke={colors.road} strokeWidth={streetWidth} />
        <Path
          d={paths.river}
          stroke={colors.water}
          strokeWidth={Math.max(4, RIVER_WIDTH_M / metersPerPoint)}
        />
        <Path d={paths.avenues} stroke={colors.road} strokeWidth={streetWidth * 2.4} />
      </G>
      {accuracyCircle && circleCenter && (
        <Circle
          cx={circleCenter.x}
          cy={circleCenter.y}
          r={accuracyCircle.radiusM / metersPerPoint}
          fill={MARKER_COLORS.accuracyCircle}
        />
      )}
    </Svg>
  );
}
