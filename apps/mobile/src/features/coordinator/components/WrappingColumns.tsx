import { Children } from "react";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Row } from "../../../shared/ui";

/** Narrower fields would wrap most dates. */
export const MIN_DATE_FIELD_WIDTH = 152;

interface WrappingColumnsProps {
  /** At the standard text size. By default, a column is at least as wide as its content. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays out buttons or fields side by side, and stacks them if they do not fit. */
export function WrappingColumns({ minColumnWidth, children }: WrappingColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth && minColumnWidth * fontScale }];
  return (
    <Row wrap gap={10} align="flex-start">
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
