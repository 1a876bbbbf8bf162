import type { Job } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../shared/format";
import { useBackButton } from "../../../shared/navigation";
import type { ScreenPropsOf } from "../../../shared/navigation";
import {
  AppText,
  Button,
  ChipRow,
  EmptyState,
  EqualColumns,
  FilterChip,
  Screen,
  StackHeader,
} from "../../../shared/ui";
import { AssignButton } from "../components/assignment/AssignButton";
import { DragArea } from "../components/planning/DragArea";
import { DragList } from "../components/planning/DragList";
import { DragProvider } from "../components/planning/DragProvider";
import { SelectAllChip } from "../components/planning/SelectAllChip";
import { SelectionActions } from "../components/planning/SelectionActions";
import { WorkdayProgress } from "../components/planning/WorkdayProgress";
import { WorkdayRow } from "../components/planning/WorkdayRow";
import { useAssigneeName } from "../hooks/assignment/useAssigneeName";
import type { DropTarget } from "../hooks/planning/DragController";
import { useJobSelection } from "../hooks/planning/useJobSelection";
import { useWorkdayJobs } from "../hooks/planning/useWorkdayJobs";
import { useWorkdayOrder } from "../hooks/planning/useWorkdayOrder";

export function WorkdayScreen({ route, navigation }: ScreenPropsOf<"Workday">): ReactElement {
  const { t } = useTranslation("planning");
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeName();
  const workday = route.params;
  const jobs = useWorkdayJobs(workday);
  const selection = useJobSelection(jobs);
  const { moveJob, shortenWorkdayRoute } = useWorkdayOrder(workday);
  const [isReordering, setIsReordering] = useState(false);
  const openJobs = selection.selectableJobs;
  useBackButton(isReordering, () => setIsReordering(false));

  function toggleReordering(): void {
    selection.clearSelection();
    setIsReordering(!isReordering);
  }

  function handleDrop(job: Job, target: DropTarget): void {
    if (target.kind === "index") {
      void moveJob(job, target.index);
    }
  }

  const header = (
    <>
      <StackHeader
        title={getAssigneeName(workday)}
        subtitle={formatDate(workday.plannedDate, "weekdayDayMonth")}
      />
      {jobs.length > 0 && (
        <WorkdayProgress title={t("workday.remaining", { count: openJobs.length })} jobs={jobs} />
      )}
      {openJobs.length > 0 && (
        <ChipRow>
          <FilterChip
            icon="swap-vert"
            label={t("workday.reorder")}
            selected={isReordering}
            onPress={toggleReordering}
          />
          {!isReordering && <SelectAllChip selection={selection} />}
        </ChipRow>
      )}
      {isReordering && <AppText variant="secondary">{t("workday.reorderHint")}</AppText>}
    </>
  );
  const dayActions = openJobs.length > 0 && (
    <EqualColumns>
      <AssignButton variant="tonal" label={t("workday.moveDay")} jobs={openJobs} />
      <Button
        label={t("route.shorten")}
        disabled={openJobs.length < 2}
        onPress={shortenWorkdayRoute}
      />
    </EqualColumns>
  );

  return (
    <DragProvider>
      <Screen
        body="fixed"
        header={header}
        actionBar={
          selection.selectedJobs.length > 0 ? (
            <SelectionActions selection={selection} />
          ) : (
            dayActions
          )
        }
      >
        <DragArea onDrop={handleDrop}>
          <DragList
            data={jobs}
            keyExtractor={(job) => job.id}
            ItemSeparatorComponent={null}
            renderItem={({ item, index }) => (
              <WorkdayRow
                job={item}
                index={index}
                isLast={index === jobs.length - 1}
                isReordering={isReordering}
                isSelected={selection.selectedIds.has(item.id)}
                onToggle={selection.toggleJobs}
                onMove={moveJob}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="event-available"
                title={t("workday.emptyTitle")}
                message={t("workday.emptyMessage")}
                action={{
                  label: t("workday.emptyAction"),
                  onPress: () => navigation.navigate("JobSearch", { filter: "unassigned" }),
                }}
              />
            }
          />
        </DragArea>
      </Screen>
    </DragProvider>
  );
}
