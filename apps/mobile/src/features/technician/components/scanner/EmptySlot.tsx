import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText } from "../../../../shared/ui";

interface EmptySlotProps {
  text?: string;
}

/** Outlines the space in which a candidate can appear. */
export function EmptySlot({ text }: EmptySlotProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.slot, { borderColor: colors.outlineVariant }]}>
      <AppText tone="neutral" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: radius.control,
  },
});
