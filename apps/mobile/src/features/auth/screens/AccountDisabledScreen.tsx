import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { Banner, Button, EmptyState, Screen } from "../../../shared/ui";
import { selectSyncErrorCode, selectUnsyncedCount } from "../../../store";

/** Locks the app while a disabled user's remaining work is uploaded. */
export function AccountDisabledScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { retryNow } = useCommands();
  const count = useAppSelector(selectUnsyncedCount);
  const errorCode = useAppSelector(selectSyncErrorCode);

  return (
    <Screen actionBar={<Button label={t("common:actions.retry")} icon="sync" onPress={retryNow} />}>
      <EmptyState
        icon="lock"
        tone="warning"
        title={t("disabled.title")}
        message={t("disabled.message")}
      />
      {errorCode && errorCode !== "account_disabled" && (
        <Banner tone="warning" message={t(`common:errors.${errorCode}`)} />
      )}
      {count > 0 && <Banner icon="cloud-upload" message={t("disabled.remaining", { count })} />}
    </Screen>
  );
}
