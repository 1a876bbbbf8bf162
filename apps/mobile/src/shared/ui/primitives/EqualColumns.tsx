import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface EqualColumnsProps {
  children: ReactNode;
}

/** Lays out buttons, tiles or fields side by side at equal widths. */
export function EqualColumns({ children }: EqualColumnsProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  column: { flex: 1 },
});
