import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { Banner, Button } from "../../../shared/ui";
import { selectIsOffline, selectSyncErrorCode, selectUnsyncedCount } from "../../../store";

export function SyncSummary(): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { retryNow } = useCommands();
  const count = useAppSelector(selectUnsyncedCount);
  const isOffline = useAppSelector(selectIsOffline);
  const errorCode = useAppSelector(selectSyncErrorCode);

  return (
    <>
      {count > 0 && (
        <Banner
          icon="shield"
          message={t(isOffline ? "summary.offline" : "summary.waiting", { count })}
        />
      )}
      {errorCode && !isOffline && (
        <Banner tone="warning" message={t(`common:errors.${errorCode}`)} />
      )}
      <Button
        variant={count > 0 || errorCode ? "primary" : "tonal"}
        label={t("retryNow")}
        icon="sync"
        onPress={retryNow}
      />
    </>
  );
}
