import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildPhoneUrl } from "../../../../platform/links/urls";
import { Button, LabelledValue, Row } from "../../../../shared/ui";
import { useOpenUrl } from "../../hooks/job/useOpenUrl";

interface ContactRowProps {
  contactPhone: string;
}

export function ContactRow({ contactPhone }: ContactRowProps): ReactElement {
  const { t } = useTranslation("myDay");
  const openUrl = useOpenUrl();
  const phoneUrl = buildPhoneUrl(contactPhone);

  return (
    <Row justify="space-between">
      <LabelledValue label={t("job.contact")} value={contactPhone} />
      {phoneUrl !== null && (
        <Button
          variant="tonal"
          icon="call"
          label={t("actions.call")}
          onPress={() => openUrl(phoneUrl, t("job.noPhoneApp"))}
        />
      )}
    </Row>
  );
}
