import { hasAssignment } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Icon, IconTile, SectionLabel, Touchable } from "../../../../shared/ui";
import type { DropTarget } from "../../hooks/planning/DragController";
import { useDraggedJob, useDragRegion } from "../../hooks/planning/useDrag";
import { selectUnassignedEntries } from "../../selectors/planningEntries";
import { DragList } from "./DragList";
import { DropHint } from "./DropHint";
import { JobTile } from "./JobTile";

const UNASSIGNED_TARGET: DropTarget = { kind: "unassigned" };

export function UnassignedColumn(): ReactElement {
  const { t } = useTranslation(["planning", "autoPlan"]);
  const { colors } = useAppTheme();
  const { formatCount } = useFormatters();
  const navigation = useAppNavigation();
  const entries = useAppSelector(selectUnassignedEntries);
  const draggedJob = useDraggedJob();
  const { viewRef, isHovered } = useDragRegion({
    target: draggedJob && hasAssignment(draggedJob) ? UNASSIGNED_TARGET : undefined,
  });

  return (
    <View role="group" aria-label={t("board.unassigned")} style={styles.column}>
      <SectionLabel>{joinDetails(t("board.unassigned"), formatCount(entries.length))}</SectionLabel>
      <View ref={viewRef} collapsable={false} style={styles.body}>
        {entries.length > 0 && (
          <Touchable
            aria-label={t("autoPlan:title")}
            onPress={() => navigation.navigate("AutoPlan", {})}
            style={[styles.planButton, { backgroundColor: colors.primaryContainer }]}
          >
            <Icon name="auto-awesome" size={18} tone="primary" />
            <AppText variant="caption" tone="primary" align="center">
              {t("autoPlan:title")}
            </AppText>
          </Touchable>
        )}
        <DragList
          data={entries}
          keyExtractor={({ job }) => job.id}
          renderItem={({ item }) => <JobTile job={item.job} variant="column" />}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <View style={styles.empty}>
              <IconTile icon="done-all" tone="primary" />
              <AppText variant="secondary" align="center">
                {t("board.allAssigned")}
              </AppText>
            </View>
          }
        />
        {isHovered && <DropHint label={t("board.dropToUnassign")} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: "37%", maxWidth: 170, gap: spacing.sm },
  body: { flex: 1, gap: spacing.sm },
  planButton: {
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  list: { paddingHorizontal: 0 },
  empty: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
});
