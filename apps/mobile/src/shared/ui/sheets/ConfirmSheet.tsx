import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { AppText } from "../primitives/AppText";
import type { PressHandler } from "../primitives/usePressGuard";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** `cautious` makes cancelling the main action, for a value that is probably a mistake. */
  variant?: "default" | "destructive" | "cautious";
  /** The caller hides the sheet. */
  onConfirm: PressHandler;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = "default",
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmAction = { label: confirmLabel, onPress: onConfirm };
  const cancelAction = { label: cancelLabel ?? t("actions.cancel"), onPress: onClose };
  const [mainAction, secondaryAction] =
    variant === "cautious" ? [cancelAction, confirmAction] : [confirmAction, cancelAction];
  const footer = (
    <>
      <Button variant={variant === "destructive" ? "danger" : "primary"} {...mainAction} />
      <Button variant="tonal" {...secondaryAction} />
    </>
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <AppText tone="neutral">{message}</AppText>
      {children}
    </Sheet>
  );
}
