import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { useFormatters } from "../../../../shared/format";
import { CountTile, EqualColumns, HeaderCard } from "../../../../shared/ui";
import { selectHasCompletedFirstPull } from "../../../../store";
import { REVIEW_STATUSES, selectClosedJobsByStatus } from "../../selectors/reviewEntries";
import type { ReviewStatus } from "../../selectors/reviewEntries";
import { ConflictLogLink } from "./ConflictLogLink";

interface ReviewHeaderProps {
  selectedStatus: ReviewStatus;
  onSelectStatus: (status: ReviewStatus) => void;
}

export function ReviewHeader({ selectedStatus, onSelectStatus }: ReviewHeaderProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { formatCount } = useFormatters();
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const jobsByStatus = useAppSelector(selectClosedJobsByStatus);

  return (
    <HeaderCard
      eyebrow={t("list.eyebrow")}
      title={t("common:tabs.review")}
      actions={<SyncCountChip />}
    >
      {hasPulled && (
        <EqualColumns>
          {REVIEW_STATUSES.map((status) => (
            <CountTile
              key={status}
              value={formatCount(jobsByStatus[status].length)}
              label={t(`list.status.${status}`)}
              tone={status === "failed" && jobsByStatus.failed.length > 0 ? "error" : "neutral"}
              selected={status === selectedStatus}
              onPress={() => onSelectStatus(status)}
            />
          ))}
        </EqualColumns>
      )}
      {hasPulled && <ConflictLogLink />}
    </HeaderCard>
  );
}
