import { NO_ACCESS_REASONS } from "@meterway/domain";
import type { NoAccessReason } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildPhoneUrl } from "../../../../platform/links/urls";
import { useServices } from "../../../../platform/ServicesProvider";
import type { IconName } from "../../../../shared/theme";
import { Button, Card, ChoiceTile, Row, useToast } from "../../../../shared/ui";

const REASON_ICONS: Record<NoAccessReason, IconName> = {
  nobody_home: "person-off",
  locked: "key",
  dog: "pets",
  obstructed: "fence",
  refused: "front-hand",
};

interface NoAccessCardProps {
  value: NoAccessReason | null;
  contactPhone: string | null;
  onChange: (reason: NoAccessReason) => void;
}

export function NoAccessCard({ value, contactPhone, onChange }: NoAccessCardProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const { links } = useServices();
  const { showToast } = useToast();
  const phoneUrl = buildPhoneUrl(contactPhone ?? "");

  return (
    <Card title={t("noAccess.title")}>
      <Row wrap align="stretch" role="radiogroup" aria-label={t("noAccess.title")}>
        {NO_ACCESS_REASONS.map((reason) => (
          <ChoiceTile
            key={reason}
            label={t(`common:noAccessReason.${reason}`)}
            icon={REASON_ICONS[reason]}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      {phoneUrl !== null && (
        <Button
          variant="tonal"
          icon="call"
          label={t("noAccess.call", { phone: contactPhone })}
          onPress={() => links.openUrl(phoneUrl).catch(() => showToast(t("noAccess.callFailed")))}
        />
      )}
    </Card>
  );
}
