import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../../shared/navigation";
import { AppText, Button, ListRow, Sheet, StatusChip } from "../../../../shared/ui";
import type { OwnMeter } from "../../selectors/ownMeters";
import { useMyDayAction } from "../../hooks/useMyDayAction";

export interface FailedSearch {
  serial: string;
  /** Set if the serial belongs to a job that is already closed. */
  closedMeter?: OwnMeter;
}

interface NoOpenJobSheetProps extends FailedSearch {
  onClose: () => void;
}

export function NoOpenJobSheet({
  serial,
  closedMeter,
  onClose,
}: NoOpenJobSheetProps): ReactElement {
  const { t } = useTranslation(["scanner", "common"]);
  const navigation = useAppNavigation();
  const myDayAction = useMyDayAction();
  const cause = closedMeter ? "closed" : "unknown";
  const footer = (
    <>
      <Button label={t("finder.retry")} onPress={onClose} />
      <Button variant="tonal" {...myDayAction} />
    </>
  );

  return (
    <Sheet visible title={t(`finder.${cause}.title`)} footer={footer} onClose={onClose}>
      <AppText tone="neutral">{t(`finder.${cause}.message`, { serial })}</AppText>
      {closedMeter && (
        <ListRow
          chevron
          variant="inset"
          title={closedMeter.site.address}
          subtitle={t(`common:jobType.${closedMeter.job.type}`)}
          trailing={<StatusChip status={closedMeter.job.status} />}
          onPress={() => navigation.replace("JobDetail", { jobId: closedMeter.job.id })}
        />
      )}
    </Sheet>
  );
}
