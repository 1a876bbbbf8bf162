import { isJobClosed } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { Icon, TabBarLabel, Touchable } from "../../../../shared/ui";
import type { RootState } from "../../../../store";
import { selectDaySections } from "../../selectors/daySections";

function selectHasDueJobs(state: RootState): boolean {
  const { yesterday, today } = selectDaySections(state);
  return yesterday.length > 0 || today.some(({ job }) => !isJobClosed(job.status));
}

/** Sits beside the tabs, within the thumb's reach and clear of the list. */
export function ScanMeterButton(): ReactElement | null {
  const { t } = useTranslation("myDay");
  const { colors, shadows } = useAppTheme();
  const navigation = useAppNavigation();
  const hasDueJobs = useAppSelector(selectHasDueJobs);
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
