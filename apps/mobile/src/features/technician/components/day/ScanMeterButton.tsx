import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { Button } from "../../../../shared/ui";

/** Separates the button from a Start button that scrolls behind it. */
const OUTLINE_WIDTH = 2;

export function ScanMeterButton(): ReactElement {
  const { t } = useTranslation("myDay");
  const { colors, shadows } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <View
      style={[styles.container, { backgroundColor: colors.background, boxShadow: shadows.card }]}
    >
      <Button
        icon="qr-code-scanner"
        label={t("actions.scanMeter")}
        onPress={() => navigation.navigate("MeterFinder")}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.lg - OUTLINE_WIDTH,
    bottom: spacing.md,
    padding: OUTLINE_WIDTH,
    borderRadius: radius.control + OUTLINE_WIDTH,
  },
  button: { paddingHorizontal: spacing.xl },
});
