import { isJobClosed } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../../../../shared/ui";
import type { OwnMeter } from "../../selectors/ownMeters";

interface OtherMeterNoticeProps {
  meter: OwnMeter;
  onSwitch: (jobId: string) => Promise<void>;
}

export function OtherMeterNotice({
  meter: { job, site },
  onSwitch,
}: OtherMeterNoticeProps): ReactElement {
  const { t } = useTranslation("report");
  if (isJobClosed(job.status)) {
    return <Banner tone="warning" message={t("otherMeter.closed", { address: site.address })} />;
  }
  return (
    <>
      <Banner tone="warning" message={t("otherMeter.open", { address: site.address })} />
      <Button
        variant="tonal"
        icon="swap-horiz"
        label={t("otherMeter.switch")}
        onPress={() => onSwitch(job.id)}
      />
    </>
  );
}
