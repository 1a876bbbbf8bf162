import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubmission } from "../../../connected/requests/useSubmission";
import { useAppSelector, useRuntime } from "../../../connected/runtime";
import { Banner, ConfirmSheet, IconTile, ListRow } from "../../../shared/ui";
import { selectUnsyncedWorkCount } from "../../../store";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { signOut } = useRuntime();
  const { runCommand, errorMessage } = useSubmission();
  const count = useAppSelector(selectUnsyncedWorkCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const losesWork = count > 0;

  return (
    <>
      <ListRow
        title={t("signOut.title")}
        titleTone="error"
        leading={<IconTile icon="logout" tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        variant={losesWork ? "workLoss" : "default"}
        title={t(losesWork ? "signOut.blockedTitle" : "signOut.question")}
        message={losesWork ? t("signOut.blockedMessage", { count }) : t("signOut.message")}
        confirmLabel={t(losesWork ? "signOut.confirmLoss" : "signOut.title")}
        cancelLabel={t("signOut.stay")}
        onConfirm={() => runCommand(() => signOut({ isDataLossConfirmed: losesWork }))}
        onClose={() => setIsConfirming(false)}
      >
        {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}
