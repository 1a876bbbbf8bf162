import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

export function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

export function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

const styles = StyleSheet.create({
  rowGap: { height: spacing.sm },
  cardGap: { height: spacing.md },
});
