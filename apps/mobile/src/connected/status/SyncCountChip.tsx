import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../shared/navigation";
import { Chip } from "../../shared/ui";
import {
  selectHasCompletedFirstPull,
  selectIsOffline,
  selectRejectedCount,
  selectSyncErrorCode,
  selectUnsyncedCount,
} from "../../store";
import { useAppSelector } from "../runtime";

/** The header's unsynced count, which opens Sync Status. */
export function SyncCountChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const itemCount = useAppSelector(selectUnsyncedCount);
  const hasRejections = useAppSelector((state) => selectRejectedCount(state) > 0);
  const hasFailed = useAppSelector((state) => selectSyncErrorCode(state) !== null);
  const isOffline = useAppSelector(selectIsOffline);
  const hasPulled = useAppSelector(selectHasCompletedFirstPull);
  const onPress = (): void => navigation.navigate("SyncStatus");

  if (itemCount > 0) {
    return (
      <Chip
        label={t("syncState.unsynced", { itemCount })}
        tone={hasRejections ? "error" : "warning"}
        icon={hasRejections ? "sync-problem" : "cloud-upload"}
        onPress={onPress}
      />
    );
  }
  if (isOffline) {
    return <Chip label={t("offline.label")} icon="cloud-off" onPress={onPress} />;
  }
  if (hasFailed) {
    return (
      <Chip label={t("syncState.failed")} tone="warning" icon="sync-problem" onPress={onPress} />
    );
  }
  if (!hasPulled) {
    return <Chip label={t("syncState.syncing")} icon="sync" onPress={onPress} />;
  }
  return <Chip label={t("syncState.synced")} tone="success" icon="cloud-done" onPress={onPress} />;
}
