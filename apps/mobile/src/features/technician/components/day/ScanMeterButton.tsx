import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { Icon, TabBarLabel, Touchable } from "../../../../shared/ui";
import { selectDueStops } from "../../selectors/daySections";

/** Sits beside the tabs, within the thumb's reach and clear of the list. */
export function ScanMeterButton(): ReactElement | null {
  const { t } = useTranslation("myDay");
  const { colors, shadows } = useAppTheme();
  const navigation = useAppNavigation();
  const hasDueJobs = useAppSelector((state) => selectDueStops(state).length > 0);
  if (!hasDueJobs) {
    return null;
  }

  return (
    <Touchable
      aria-label={t("actions.scanMeter")}
      onPress={() => navigation.navigate("MeterFinder")}
      style={[styles.button, { backgroundColor: colors.primary, boxShadow: shadows.card }]}
    >
      <Icon name="qr-code-scanner" size={23} color={colors.onPrimary} />
      <TabBarLabel color={colors.onPrimary}>{t("actions.scan")}</TabBarLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: 72,
    paddingHorizontal: 10,
    borderRadius: radius.bar,
  },
});
