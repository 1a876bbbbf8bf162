import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet } from "../../../../shared/ui";

interface DiscardDraftButtonProps {
  onDiscard: () => Promise<void>;
}

export function DiscardDraftButton({ onDiscard }: DiscardDraftButtonProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): Promise<void> {
    setIsConfirming(false);
    return onDiscard();
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="delete-outline"
        label={t("discard.open")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        variant="workLoss"
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("common:discard.cancel")}
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
