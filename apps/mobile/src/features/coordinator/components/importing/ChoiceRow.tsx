import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { AppText, FilterChip } from "../../../../shared/ui";

interface ChoiceRowProps {
  label: string;
  valueText: string;
  onPress: () => void;
}

/** A label beside a chip that opens a picker. */
export function ChoiceRow({ label, valueText, onPress }: ChoiceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <FilterChip
        dropdown
        label={valueText}
        aria-label={`${label}: ${valueText}`}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
