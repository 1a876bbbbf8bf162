import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { fixedColors } from "../../theme";

interface MeterwayMarkProps {
  size?: number;
}

export function MeterwayMark({ size = 84 }: MeterwayMarkProps): ReactElement {
  const { brand, brandHighlight, onSolid } = fixedColors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={24} fill={brand} />
      <Path d="M42 72C30 60 20 49 20 36a22 22 0 0 1 44 0c0 13-10 24-22 36Z" fill={onSolid} />
      <Path
        d="M31.5 43.5a13.5 13.5 0 1 1 21 0"
        fill="none"
        stroke={brandHighlight}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="m42 37 7-9" stroke={brand} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={42} cy={37} r={4} fill={brand} />
    </Svg>
  );
}
