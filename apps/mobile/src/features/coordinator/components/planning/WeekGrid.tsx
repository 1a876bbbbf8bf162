import { listWeekDates } from "@meterway/domain";
import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { Card, Row } from "../../../../shared/ui";
import { useBoardAssignees } from "../../hooks/planning/useBoardAssignees";
import { DragList } from "./DragList";
import { NoCrewsCard } from "./NoCrewsCard";
import { UnstaffedChip } from "./UnstaffedChip";
import { WeekStrip } from "./WeekStrip";
import { WorkdayCell } from "./WorkdayCell";

interface WeekGridProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

/** The tablet's board: a row per crew, with a cell for each day of the week of `date`. */
export function WeekGrid({ date, onDateChange }: WeekGridProps): ReactElement {
  const dates = listWeekDates(date);
  const assignees = useBoardAssignees(dates);

  return (
    <View style={styles.grid}>
      <WeekStrip date={date} onDateChange={onDateChange} style={styles.strip} />
      <DragList
        data={assignees}
        keyExtractor={(assignee) => assignee.id}
        renderItem={({ item }) => (
          <Card title={item.name} style={styles.row}>
            <UnstaffedChip assigneeId={item.id} />
            <Row gap={spacing.xs} align="stretch">
              {dates.map((cellDate) => (
                <WorkdayCell key={cellDate} assignee={item} date={cellDate} />
              ))}
            </Row>
          </Card>
        )}
        ListEmptyComponent={NoCrewsCard}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.sm },
  strip: { gap: spacing.xs, paddingHorizontal: spacing.md },
  row: { gap: spacing.sm, padding: spacing.md, boxShadow: "none" },
  list: { paddingHorizontal: 0 },
});
