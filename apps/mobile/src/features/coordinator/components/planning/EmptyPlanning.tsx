import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { SyncCountChip } from "../../../../connected/status/SyncCountChip";
import { WarningBanners } from "../../../../connected/status/WarningBanners";
import { ErrorState, HeaderCard, Screen, SkeletonRows } from "../../../../shared/ui";
import { selectHasCompletedFirstPull, selectSyncErrorCode } from "../../../../store";
import { SetupGuide } from "./SetupGuide";

/** Planning while the phone holds no job: before the first sync, or in a new company. */
export function EmptyPlanning(): ReactElement {
  const { t } = useTranslation(["planning", "common"]);
  const { syncNow } = useCommands();
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const errorCode = useAppSelector(selectSyncErrorCode);

  function renderContent(): ReactElement {
    if (hasPulled) {
      return <SetupGuide />;
    }
    return errorCode ? (
      <ErrorState message={t(`common:errors.${errorCode}`)} onRetry={syncNow} />
    ) : (
      <SkeletonRows />
    );
  }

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
      {renderContent()}
    </Screen>
  );
}
