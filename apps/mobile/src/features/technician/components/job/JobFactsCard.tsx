import type { Job, Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { Banner, Card, Divider, LabelledValue, OptionalDetail } from "../../../../shared/ui";
import { selectContractById } from "../../../../store";
import { ContactRow } from "./ContactRow";
import { MeterFacts } from "./MeterFacts";

/** The screen's header may truncate a longer address, so the card repeats it. */
const MAX_HEADER_ADDRESS_LENGTH = 24;

interface JobFactsCardProps {
  job: Job;
  site: Site;
}

export function JobFactsCard({ job, site }: JobFactsCardProps): ReactElement {
  const { t } = useTranslation("myDay");
  const contract = useAppSelector((state) => selectContractById(state, job.contractId));

  return (
    <Card>
      {site.address.length > MAX_HEADER_ADDRESS_LENGTH && (
        <>
          <LabelledValue label={t("job.address")} value={site.address} />
          <Divider />
        </>
      )}
      <MeterFacts site={site} />
      <Divider />
      <LabelledValue
        label={t("job.clientReference")}
        value={joinDetails(contract?.clientName, job.clientReference) || t("job.unknown")}
      />
      <OptionalDetail label={t("job.instructions")} value={job.instructions} />
      {site.contactPhone ? (
        <>
          <Divider />
          <ContactRow contactPhone={site.contactPhone} />
        </>
      ) : null}
      {site.accessNotes ? <Banner tone="warning" icon="key" message={site.accessNotes} /> : null}
    </Card>
  );
}
