import { canMoveJob, getWorkdayKey, hasAssignment } from "@meterway/domain";
import type { CalendarDate, Job, Workday } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { createSearchMatcher, joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { EmptyState, Icon, IconTile, ItemList, ListRow, SearchField } from "../../../../shared/ui";
import { selectToday } from "../../../../store";
import { useAssigneeOptions } from "../../hooks/assignment/useAssigneeOptions";
import type { AssigneeOption } from "../../hooks/assignment/useAssigneeOptions";
import { DateChips } from "./DateChips";

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface AssignOptionsProps {
  jobs: readonly Job[];
  initialDate: CalendarDate | undefined;
  onAssign: (workday: Workday) => void;
  onReschedule: (plannedDate: CalendarDate) => void;
}

/** The body of `AssignSheet`. */
export function AssignOptions({
  jobs,
  initialDate,
  onAssign,
  onReschedule,
}: AssignOptionsProps): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const [plannedDate, setPlannedDate] = useState(
    initialDate && initialDate > today ? initialDate : today,
  );
  const [query, setQuery] = useState("");
  const options = useAssigneeOptions(plannedDate);
  const matchesQuery = createSearchMatcher(query);
  const canReschedule =
    jobs.every(hasAssignment) &&
    jobs.some((job) => canMoveJob(job) && job.plannedDate !== plannedDate);

  function renderOption({
    label,
    description,
    icon = "groups",
    tone = "primary",
    assignment,
  }: AssigneeOption): ReactElement {
    const workday = { ...assignment, plannedDate };
    const isCurrent = jobs.every((job) => getWorkdayKey(job) === getWorkdayKey(workday));
    return (
      <ListRow
        variant="inset"
        title={label}
        subtitle={description}
        aria-label={joinDetails(label, description)}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={isCurrent && <Icon name="check-circle" size={24} tone="primary" />}
        onPress={() => onAssign(workday)}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <DateChips value={plannedDate} today={today} onChange={setPlannedDate} />
        {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField placeholder={t("assignee.label")} value={query} onChangeText={setQuery} />
        )}
      </View>
      <ItemList
        data={options.filter((option) => matchesQuery(option.label))}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={
          canReschedule ? (
            <ListRow
              variant="inset"
              title={t("assign.keepAssignment")}
              subtitle={t("assign.keepAssignmentHint", {
                date: formatDate(plannedDate, "weekdayDayMonth"),
              })}
              leading={<IconTile icon="event-repeat" tone="accent" />}
              onPress={() => onReschedule(plannedDate)}
            />
          ) : null
        }
        ListEmptyComponent={
          query ? (
            <EmptyState icon="search-off" title={t("common:states.noMatches")} />
          ) : (
            <EmptyState
              icon="groups"
              title={t("board.noCrews")}
              message={t("assign.noAssignees")}
            />
          )
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.xl, paddingBottom: 0 },
});
