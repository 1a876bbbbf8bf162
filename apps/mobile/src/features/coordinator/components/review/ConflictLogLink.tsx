import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { spacing } from "../../../../shared/theme";
import { Chip, Icon, ListRow } from "../../../../shared/ui";
import { selectConflicts } from "../../../../store";

export function ConflictLogLink(): ReactElement {
  const { t } = useTranslation("review");
  const { formatCount } = useFormatters();
  const navigation = useAppNavigation();
  const conflictCount = useAppSelector((state) => selectConflicts(state).length);

  return (
    <ListRow
      chevron
      variant="plain"
      title={t("conflicts.title")}
      titleVariant="calloutStrong"
      aria-label={joinDetails(t("conflicts.title"), formatCount(conflictCount))}
      leading={<Icon name="call-split" tone="neutral" />}
      trailing={
        <Chip label={formatCount(conflictCount)} tone={conflictCount > 0 ? "warning" : "neutral"} />
      }
      onPress={() => navigation.navigate("ConflictLog")}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
});
