import { NO_ACCESS_REASONS } from "@meterway/domain";
import type { NoAccessReason } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, ChoiceTile, Row } from "../../../../shared/ui";
import { ContactRow } from "../job/ContactRow";

interface NoAccessCardProps {
  value: NoAccessReason | null;
  contactPhone: string | null;
  onChange: (reason: NoAccessReason) => void;
}

export function NoAccessCard({ value, contactPhone, onChange }: NoAccessCardProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);

  return (
    <Card title={t("noAccess.title")}>
      <Row wrap align="stretch" role="radiogroup" aria-label={t("noAccess.title")}>
        {NO_ACCESS_REASONS.map((reason) => (
          <ChoiceTile
            key={reason}
            label={t(`common:noAccessReason.${reason}`)}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      {contactPhone !== null && <ContactRow contactPhone={contactPhone} />}
    </Card>
  );
}
