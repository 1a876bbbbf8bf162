import type { CalendarDate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { AppText, SectionLabel } from "../../../../shared/ui";
import { useBoardAssignees } from "../../hooks/planning/useBoardAssignees";
import { DragList } from "./DragList";
import { NoCrewsCard } from "./NoCrewsCard";
import { WorkdayCard } from "./WorkdayCard";

interface CrewColumnProps {
  date: CalendarDate;
}

/** The phone's board: a card per crew for one date. */
export function CrewColumn({ date }: CrewColumnProps): ReactElement {
  const { t } = useTranslation("planning");
  const { formatDate } = useFormatters();
  const assignees = useBoardAssignees([date]);

  return (
    <View style={styles.column}>
      <SectionLabel>{joinDetails(t("board.crews"), formatDate(date, "weekday"))}</SectionLabel>
      <DragList
        data={assignees}
        keyExtractor={(assignee) => assignee.id}
        renderItem={({ item }) => <WorkdayCard assignee={item} date={date} />}
        ListEmptyComponent={NoCrewsCard}
        ListFooterComponent={
          assignees.length > 0 ? (
            <AppText variant="secondary" align="center">
              {t("board.dragHint")}
            </AppText>
          ) : null
        }
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  list: { paddingHorizontal: 0 },
});
