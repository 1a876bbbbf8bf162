import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useServices } from "../../../../platform/ServicesProvider";
import { Banner } from "../../../../shared/ui";

export function NoPositionBanner(): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const { links } = useServices();
  const runCommand = useCommandRunner();
  return (
    <Banner
      tone="info"
      icon="location-off"
      message={t("locationDenied")}
      action={{
        label: t("common:actions.openSettings"),
        onPress: () => void runCommand(() => links.openSettings()),
      }}
    />
  );
}
