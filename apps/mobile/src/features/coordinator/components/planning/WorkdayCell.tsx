import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { Touchable } from "../../../../shared/ui";
import type { BoardAssignee } from "../../hooks/planning/useBoardAssignees";
import { listPreviewJobs, useWorkdayJobs } from "../../hooks/planning/useWorkdayJobs";
import { useWorkdayTarget } from "../../hooks/planning/useWorkdayTarget";
import { DropHint } from "./DropHint";
import { JobTile } from "./JobTile";
import { WorkdayProgress } from "./WorkdayProgress";

interface WorkdayCellProps {
  assignee: BoardAssignee;
  date: CalendarDate;
}

export function WorkdayCell({ assignee, date }: WorkdayCellProps): ReactElement {
  const { t } = useTranslation("planning");
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const workday = { ...assignee.assignment, plannedDate: date };
  const jobs = useWorkdayJobs(workday);
  const { viewRef, isHovered } = useWorkdayTarget(workday);
  const label = joinDetails(assignee.name, formatDate(date, "weekday"));

  return (
    <View
      ref={viewRef}
      collapsable={false}
      role="group"
      aria-label={label}
      style={[styles.cell, { backgroundColor: colors.surfaceVariant }]}
    >
      {jobs.length > 0 && (
        <Touchable
          aria-label={joinDetails(t("board.showAll", { count: jobs.length }), label)}
          onPress={() => navigation.navigate("Workday", workday)}
          style={styles.summary}
        >
          <WorkdayProgress jobs={jobs} />
        </Touchable>
      )}
      {listPreviewJobs(jobs).map((job) => (
        <JobTile key={job.id} job={job} variant="cell" />
      ))}
      {isHovered && <DropHint label={t("board.dropToAssign")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: spacing.xs, minHeight: 72, padding: spacing.xs, borderRadius: radius.tile },
  summary: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
});
