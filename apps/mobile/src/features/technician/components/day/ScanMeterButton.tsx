import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { Button } from "../../../../shared/ui";

export function ScanMeterButton(): ReactElement {
  const { t } = useTranslation("myDay");
  const { shadows } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.container, { boxShadow: shadows.floating }]}>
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
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.control,
  },
  button: { paddingHorizontal: spacing.xl },
});
