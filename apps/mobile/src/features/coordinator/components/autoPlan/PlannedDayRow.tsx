import { needsAssignment, parseAddress } from "@meterway/domain";
import type { PlannedDay } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { AppText, Chip, ListRow } from "../../../../shared/ui";
import { useAssigneeName } from "../../hooks/assignment/useAssigneeName";

interface PlannedDayRowProps {
  day: PlannedDay;
}

/** In route order. */
function listAddedStreets({ jobs }: PlannedDay): string[] {
  const addedJobs = jobs.filter(({ job }) => needsAssignment(job));
  return [...new Set(addedJobs.map(({ site }) => parseAddress(site.address).street))];
}

export function PlannedDayRow({ day }: PlannedDayRowProps): ReactElement {
  const { t } = useTranslation("autoPlan");
  const { formatDistance } = useFormatters();
  const getAssigneeName = useAssigneeName();

  return (
    <ListRow
      variant="inset"
      title={getAssigneeName({ crewId: day.crewId, assigneeId: null })}
      subtitle={joinDetails(
        t("preview.total", { count: day.jobs.length }),
        day.distanceM > 0 && formatDistance(day.distanceM),
      )}
      trailing={<Chip tone="primary" label={t("preview.added", { count: day.addedCount })} />}
      footer={
        <AppText variant="secondaryStrong" tone="primary" numberOfLines={2}>
          {joinDetails(...listAddedStreets(day))}
        </AppText>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
