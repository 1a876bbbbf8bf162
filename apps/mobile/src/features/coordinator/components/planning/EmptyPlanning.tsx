import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import { FirstSyncGate } from "../../../../connected/status/FirstSyncGate";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { WarningBanners } from "../../../../connected/status/WarningBanners";
import { HeaderCard, Screen } from "../../../../shared/ui";
import { selectHasCompletedFirstPull } from "../../../../store";
import { SetupGuide } from "./SetupGuide";

/** Planning while the phone holds no job: before the first sync, or in a new company. */
export function EmptyPlanning(): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);

  return (
    <Screen
      header={
        <HeaderCard
          eyebrow={t(hasPulled ? "setup.eyebrow" : "common:appName")}
          title={t("common:tabs.planning")}
          actions={<SyncCountChip />}
        />
      }
    >
      <WarningBanners />
      <FirstSyncGate>
        <SetupGuide />
      </FirstSyncGate>
    </Screen>
  );
}
