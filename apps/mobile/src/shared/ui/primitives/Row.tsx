import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "../../theme";

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  wrap?: boolean;
}

export function Row({
  gap = spacing.sm,
  align = "center",
  justify,
  wrap,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    alignItems: align,
    justifyContent: justify,
    gap,
  };
  return <View {...viewProps} style={[rowStyle, style]} />;
}
