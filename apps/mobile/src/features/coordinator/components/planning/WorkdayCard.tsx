import type { CalendarDate } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Card, Touchable } from "../../../../shared/ui";
import type { BoardAssignee } from "../../hooks/planning/useBoardAssignees";
import { listPreviewJobs, useWorkdayJobs } from "../../hooks/planning/useWorkdayJobs";
import { useWorkdayTarget } from "../../hooks/planning/useWorkdayTarget";
import { DropHint } from "./DropHint";
import { JobTile } from "./JobTile";
import { UnstaffedChip } from "./UnstaffedChip";
import { WorkdayProgress } from "./WorkdayProgress";

interface WorkdayCardProps {
  assignee: BoardAssignee;
  date: CalendarDate;
}

export const WorkdayCard = memo(function WorkdayCard({
  assignee,
  date,
}: WorkdayCardProps): ReactElement {
  const { t } = useTranslation("planning");
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const workday = { ...assignee.assignment, plannedDate: date };
  const jobs = useWorkdayJobs(workday);
  const { viewRef, isHovered } = useWorkdayTarget(workday);
  const showAllLabel = t("board.showAll", { count: jobs.length });

  return (
    <Card
      ref={viewRef}
      collapsable={false}
      role="group"
      aria-label={assignee.name}
      style={[styles.card, { borderColor: isHovered ? colors.primary : colors.surface }]}
    >
      <WorkdayProgress title={assignee.name} jobs={jobs} />
      <UnstaffedChip assigneeId={assignee.id} />
      <View style={styles.jobs}>
        {listPreviewJobs(jobs).map((job) => (
          <JobTile key={job.id} job={job} variant="card" />
        ))}
        {jobs.length > 0 ? (
          <Touchable
            aria-label={joinDetails(showAllLabel, assignee.name)}
            onPress={() => navigation.navigate("Workday", workday)}
            style={styles.showAll}
          >
            <AppText variant="secondaryStrong" tone="primary">
              {showAllLabel}
            </AppText>
          </Touchable>
        ) : (
          <View style={[styles.empty, { borderColor: colors.outlineVariant }]}>
            <AppText variant="secondary" align="center">
              {t("noJobs")}
            </AppText>
          </View>
        )}
        {isHovered && <DropHint label={t("board.dropToAssign")} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // The list would clip a shadow at its sides.
  card: {
    gap: spacing.sm,
    padding: 10,
    borderWidth: 2,
    borderRadius: radius.control,
    boxShadow: "none",
  },
  jobs: { gap: 6 },
  showAll: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginTop: -6,
    marginBottom: -10,
  },
  empty: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.tile,
  },
});
