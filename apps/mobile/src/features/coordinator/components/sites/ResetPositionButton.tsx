import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet } from "../../../../shared/ui";

interface ResetPositionButtonProps {
  onReset: () => void;
}

export function ResetPositionButton({ onReset }: ResetPositionButtonProps): ReactElement {
  const { t } = useTranslation("jobs");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="tonal"
        icon="gps-not-fixed"
        label={t("reset.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        variant="destructive"
        title={t("reset.title")}
        message={t("reset.message")}
        confirmLabel={t("reset.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          onReset();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
