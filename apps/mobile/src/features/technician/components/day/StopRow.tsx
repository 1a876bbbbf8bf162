import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { useAppNavigation } from "../../../../shared/navigation";
import { sizes, spacing } from "../../../../shared/theme";
import {
  AppText,
  Chip,
  IconTile,
  ListRow,
  NumberTile,
  Row,
  StatusChip,
} from "../../../../shared/ui";
import { selectJobSyncState } from "../../../../store";
import type { Stop } from "../../selectors/daySections";
import { selectHasEditedDraft, selectIsClosedWithoutPosition } from "../../selectors/jobMarks";
import { selectNextStop } from "../../selectors/nextStop";
import { NoPositionChip } from "../job/NoPositionChip";
import { SyncBadge } from "../job/SyncBadge";

interface StopRowProps extends Stop {
  variant?: "surface" | "inset";
  /** Called before Job Detail opens. */
  onOpen?: () => void;
}

export const StopRow = memo(function StopRow({
  job,
  site,
  stopNumber,
  isAddressShared,
  variant,
  onOpen,
}: StopRowProps): ReactElement {
  const { t } = useTranslation(["myDay", "common"]);
  const navigation = useAppNavigation();
  const isNext = useAppSelector((state) => selectNextStop(state)?.id === job.id);
  const syncState = useAppSelector((state) => selectJobSyncState(state, job.id));
  const hasDraft = useAppSelector((state) => selectHasEditedDraft(state, job.id));
  const hasNoPosition = useAppSelector((state) => selectIsClosedWithoutPosition(state, job));
  const serial = isAddressShared ? site.meterSerial : null;
  const jobType = t(`common:jobType.${job.type}`);

  const label = joinDetails(
    stopNumber !== null && t("stop.number", { stopNumber }),
    site.address,
    jobType,
    serial,
    t(`common:jobStatus.${job.status}`),
    t(`syncState.${syncState}`),
    hasDraft && t("stop.draft"),
    hasNoPosition && t("common:reviewFlag.no_position"),
  );
  const marks = (serial !== null || hasDraft || hasNoPosition) && (
    <Row wrap style={styles.marks}>
      {serial !== null && <AppText variant="monoSmall">{serial}</AppText>}
      {hasDraft && <Chip icon="edit-note" tone="primary" label={t("stop.draft")} />}
      {hasNoPosition && <NoPositionChip />}
    </Row>
  );

  return (
    <ListRow
      aria-label={label}
      variant={variant}
      leading={
        stopNumber === null ? (
          <IconTile icon="event" />
        ) : (
          <NumberTile value={stopNumber} highlighted={isNext} />
        )
      }
      title={site.address}
      subtitle={jobType}
      trailing={
        <>
          <StatusChip status={job.status} />
          <SyncBadge jobId={job.id} />
        </>
      }
      footer={marks}
      onPress={() => {
        onOpen?.();
        navigation.navigate("JobDetail", { jobId: job.id });
      }}
    />
  );
});

const styles = StyleSheet.create({
  marks: { marginTop: -spacing.xs, marginLeft: sizes.tile + spacing.md },
});
