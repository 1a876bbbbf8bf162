import type { Job } from "@meterway/domain";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import {
  DISABLED_OPACITY,
  radius,
  sizes,
  spacing,
  STATUS_APPEARANCE,
  useAppTheme,
} from "../../../../shared/theme";
import { AppText, Icon, Row, Touchable } from "../../../../shared/ui";
import { useDragRegion } from "../../hooks/planning/useDrag";
import { OVERDUE_APPEARANCE, useIsOverdue } from "../../hooks/planning/useIsOverdue";
import { useJobAddress } from "../../hooks/planning/useJobAddress";
import { JobLabel } from "./JobLabel";

interface JobTileProps {
  job: Job;
  /** `column` is for the unassigned jobs, `card` for a crew's day and `cell` for the week grid. */
  variant: "column" | "card" | "cell";
}

/** A job on the board. A press opens it, and a long press drags it. */
export const JobTile = memo(function JobTile({ job, variant }: JobTileProps): ReactElement {
  const { t } = useTranslation(["common", "planning"]);
  const { colors, tones } = useAppTheme();
  const navigation = useAppNavigation();
  const address = useJobAddress(job);
  const { viewRef, isDragged } = useDragRegion({ job });
  const isOverdue = useIsOverdue(job);
  const { icon, tone } = isOverdue ? OVERDUE_APPEARANCE : STATUS_APPEARANCE[job.status];
  const backgroundColor = {
    column: colors.surface,
    card: colors.surfaceVariant,
    cell: tones[tone].tint,
  }[variant];

  return (
    <View ref={viewRef} collapsable={false} style={isDragged && styles.dragged}>
      <Touchable
        aria-label={joinDetails(
          address,
          t(`jobType.${job.type}`),
          t(`jobStatus.${job.status}`),
          isOverdue && t("planning:search.overdue"),
        )}
        disabled={isDragged}
        onPress={() => navigation.navigate("JobOverview", { jobId: job.id })}
        style={[styles.tile, variant === "cell" && styles.cell, { backgroundColor }]}
      >
        {variant === "column" && <JobLabel job={job} />}
        {variant === "card" && (
          <Row gap={spacing.xs}>
            <AppText variant="calloutStrong" numberOfLines={2} style={styles.address}>
              {address}
            </AppText>
            <Icon name={icon} tone={tone} />
          </Row>
        )}
        {variant === "cell" && (
          <AppText variant="caption" tone={tone} numberOfLines={3}>
            <Icon name={icon} tone={tone} size={12} /> {address}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  cell: { paddingHorizontal: 6, borderRadius: 10 },
  address: { flex: 1 },
  dragged: { opacity: DISABLED_OPACITY },
});
