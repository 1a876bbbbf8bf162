import { hasAssignment } from "@meterway/domain";
import type { CalendarDate, Job } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { sizes, spacing } from "../../../../shared/theme";
import { Screen } from "../../../../shared/ui";
import { selectJobById } from "../../../../store";
import { useJobChanges } from "../../hooks/assignment/useJobChanges";
import type { DropTarget } from "../../hooks/planning/DragController";
import { AssignSheet } from "../assignment/AssignSheet";
import { CrewColumn } from "./CrewColumn";
import { DragArea } from "./DragArea";
import { DragProvider } from "./DragProvider";
import { PlanningHeader } from "./PlanningHeader";
import { UnassignedColumn } from "./UnassignedColumn";
import { WeekGrid } from "./WeekGrid";

interface PlanningBoardProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function PlanningBoard({ date, onDateChange }: PlanningBoardProps): ReactElement {
  const isTablet = useWindowDimensions().width >= sizes.minTabletWidth;
  const { assignJobs, rescheduleJobs, unassignJobs } = useJobChanges();
  const [picker, setPicker] = useState<{ jobId: string; date: CalendarDate } | null>(null);
  const pickerJob = useAppSelector((state) => selectJobById(state, picker?.jobId));

  function handleDrop(job: Job, target: DropTarget): void {
    if (target.kind === "workday") {
      void assignJobs([job], target.workday);
    } else if (target.kind === "unassigned") {
      void unassignJobs([job]);
    } else if (target.kind === "date" && hasAssignment(job)) {
      void rescheduleJobs([job], target.date);
    } else {
      setPicker({ jobId: job.id, date: target.kind === "date" ? target.date : date });
    }
  }

  return (
    <DragProvider>
      <Screen
        fullWidth
        body="fixed"
        header={<PlanningHeader date={date} isTablet={isTablet} onDateChange={onDateChange} />}
      >
        <DragArea onDrop={handleDrop} style={styles.columns}>
          <UnassignedColumn />
          {isTablet ? (
            <WeekGrid date={date} onDateChange={onDateChange} />
          ) : (
            <CrewColumn date={date} />
          )}
        </DragArea>
        {pickerJob && (
          <AssignSheet
            visible
            jobs={[pickerJob]}
            initialDate={picker?.date}
            onClose={() => setPicker(null)}
          />
        )}
      </Screen>
    </DragProvider>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 10, paddingHorizontal: spacing.lg },
});
