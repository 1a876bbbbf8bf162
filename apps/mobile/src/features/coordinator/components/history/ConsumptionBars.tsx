import type { ConsumptionPeriod } from "@meterway/domain";
import type { ReactElement } from "react";
import Svg, { Line, Rect } from "react-native-svg";
import { useAppTheme } from "../../../../shared/theme";

const PLOT_HEIGHT = 104;
const BAR_WIDTH = 32;
const BAR_RADIUS = 6;
/** Keeps a consumption near zero visible. */
const MIN_BAR_HEIGHT = 3;

interface ConsumptionBarsProps {
  periods: ConsumptionPeriod[];
}

/** One bar in the centre of each of `periods.length` equal columns. */
export function ConsumptionBars({ periods }: ConsumptionBarsProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const values = periods.map(({ consumption }) => consumption);
  const minimum = Math.min(0, ...values);
  const range = Math.max(0, ...values) - minimum;
  const scale = range > 0 ? PLOT_HEIGHT / range : 0;
  const axisY = MIN_BAR_HEIGHT + PLOT_HEIGHT + minimum * scale;

  return (
    <Svg width="100%" height={PLOT_HEIGHT + 2 * MIN_BAR_HEIGHT}>
      <Line x1={0} x2="100%" y1={axisY} y2={axisY} stroke={colors.outlineVariant} />
      {periods.map(({ reportId, consumption }, index) => {
        const height = Math.max(Math.abs(consumption) * scale, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={reportId}
            x={`${(100 * (index + 0.5)) / periods.length}%`}
            y={consumption < 0 ? axisY : axisY - height}
            transform={`translate(${-BAR_WIDTH / 2} 0)`}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_RADIUS}
            fill={consumption < 0 ? tones.warning.text : colors.primary}
          />
        );
      })}
    </Svg>
  );
}
