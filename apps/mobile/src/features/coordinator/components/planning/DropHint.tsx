import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText } from "../../../../shared/ui";

interface DropHintProps {
  label: string;
}

/** Covers its parent without resizing it, so that targets stay where they are during a drag. */
export function DropHint({ label }: DropHintProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View style={[StyleSheet.absoluteFill, styles.hint, colorStyle]}>
      <AppText variant="secondaryStrong" tone="primary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.tile,
  },
});
