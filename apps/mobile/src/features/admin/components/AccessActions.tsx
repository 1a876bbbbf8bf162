import type { TemporaryPasswordResponse, User } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useApiClient, useAppSelector } from "../../../connected/runtime";
import { ConfirmSheet, IconTile, ListRow, useToast } from "../../../shared/ui";
import { selectIsOffline } from "../../../store";
import { buildPasswordResetRequest, buildSessionRevocationRequest } from "../accountRequests";
import { TemporaryPasswordSheet } from "./TemporaryPasswordSheet";

type AccessAction = "reset" | "revoke";

interface AccessActionsProps {
  user: User;
}

/** The online-only actions on another user's account. */
export function AccessActions({ user }: AccessActionsProps): ReactElement {
  const { t } = useTranslation("team");
  const api = useApiClient();
  const { showToast } = useToast();
  const runCommand = useCommandRunner();
  const isOffline = useAppSelector(selectIsOffline);
  const [pendingAction, setPendingAction] = useState<AccessAction | null>(null);
  const [resetAccount, setResetAccount] = useState<TemporaryPasswordResponse | null>(null);
  const name = user.displayName;

  async function resetPassword(): Promise<void> {
    setResetAccount(await api.request(buildPasswordResetRequest(user.id)));
  }

  async function revokeSessions(): Promise<void> {
    await api.request(buildSessionRevocationRequest(user.id));
    showToast(t("access.revoked", { name }));
  }

  async function confirmAction(): Promise<void> {
    await runCommand(pendingAction === "reset" ? resetPassword : revokeSessions);
    setPendingAction(null);
  }

  return (
    <>
      <ListRow
        title={t("access.reset")}
        subtitle={t(isOffline ? "access.needsConnection" : "access.resetHint")}
        leading={<IconTile icon="lock-reset" tone="warning" />}
        disabled={isOffline}
        onPress={() => setPendingAction("reset")}
      />
      <ListRow
        title={t("access.revoke")}
        subtitle={t(isOffline ? "access.needsConnection" : "access.revokeHint")}
        leading={<IconTile icon="phonelink-erase" tone="error" />}
        disabled={isOffline}
        onPress={() => setPendingAction("revoke")}
      />
      {pendingAction && (
        <ConfirmSheet
          visible
          variant="destructive"
          title={t(`access.${pendingAction}`)}
          message={t(`access.${pendingAction}Message`, { name })}
          confirmLabel={t(`access.${pendingAction}Confirm`)}
          onConfirm={confirmAction}
          onClose={() => setPendingAction(null)}
        />
      )}
      {resetAccount && (
        <TemporaryPasswordSheet account={resetAccount} onClose={() => setResetAccount(null)} />
      )}
    </>
  );
}
