import { isJobOverdue } from "@meterway/domain";
import type { Job } from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { DISABLED_OPACITY, radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Chip, Row, StatusChip, Touchable } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useJobAddress } from "../../hooks/planning/useJobAddress";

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
  const address = useJobAddress(job);
  const isOverdue = useAppSelector((state) => isJobOverdue(job, selectToday(state)));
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
          <AppText variant="rowTitle">{address}</AppText>
          <Row wrap gap={6}>
            <StatusChip status={job.status} />
            {isOverdue && <Chip tone="error" icon="history" label={t("search.overdue")} />}
            <AppText variant="secondary" style={styles.details}>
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
  details: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
