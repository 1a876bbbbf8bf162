import type { Job } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import {
  DISABLED_OPACITY,
  radius,
  spacing,
  typography,
  useAppTheme,
} from "../../../../shared/theme";
import { AppText, Chip, Row, StatusChip, Touchable } from "../../../../shared/ui";
import { selectSiteById } from "../../../../store";
import { OVERDUE_APPEARANCE, useIsOverdue } from "../../hooks/planning/useIsOverdue";

interface PlanningJobRowProps {
  job: Job;
  /** Follows the job's type. */
  details?: string | null;
  isHighlighted: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  /** Controls beside the part that opens the job, so that a screen reader reaches each of them. */
  children: ReactNode;
}

export function PlanningJobRow({
  job,
  details,
  isHighlighted,
  disabled,
  leading,
  children,
}: PlanningJobRowProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const site = useAppSelector((state) => selectSiteById(state, job.siteId));
  const isOverdue = useIsOverdue(job);
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isHighlighted ? colors.primary : colors.surface,
  };

  return (
    <Row gap={0} style={[styles.row, colorStyle, disabled && styles.disabled]}>
      <Touchable
        disabled={disabled}
        onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
        style={styles.main}
      >
        {leading}
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="rowTitle" numberOfLines={3} style={styles.shrinking}>
              {site?.address}
            </AppText>
            {site?.meterSerial ? (
              <AppText variant="secondary" style={styles.serial}>
                {site.meterSerial}
              </AppText>
            ) : null}
          </View>
          <Row wrap gap={6}>
            <StatusChip status={job.status} />
            {isOverdue && <Chip {...OVERDUE_APPEARANCE} label={t("search.overdue")} />}
            <AppText variant="secondary" style={styles.shrinking}>
              {joinDetails(t(`common:jobType.${job.type}`), details)}
            </AppText>
          </Row>
        </View>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 2, borderRadius: radius.control },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.banner,
  },
  text: { flex: 1, gap: spacing.xs },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  serial: { fontFamily: typography.mono.fontFamily },
  shrinking: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
