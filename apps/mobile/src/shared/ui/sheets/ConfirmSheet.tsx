import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { AppText } from "../primitives/AppText";
import type { PressHandler } from "../primitives/usePressGuard";
import { Sheet } from "./Sheet";

const BUTTON_VARIANTS = {
  default: { confirm: "primary", cancel: "tonal" },
  destructive: { confirm: "danger", cancel: "tonal" },
  cautious: { cancel: "primary", confirm: "tonal" },
  workLoss: { cancel: "primary", confirm: "dangerTonal" },
} as const;

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Cancelling is the main action of `cautious` (a probable mistake) and `workLoss` (unsaved work). */
  variant?: keyof typeof BUTTON_VARIANTS;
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
  const { confirm, cancel } = BUTTON_VARIANTS[variant];
  const confirmProps = { variant: confirm, label: confirmLabel, onPress: onConfirm };
  const cancelProps = {
    variant: cancel,
    label: cancelLabel ?? t("actions.cancel"),
    onPress: onClose,
  };
  const [mainProps, secondaryProps] =
    cancel === "primary" ? [cancelProps, confirmProps] : [confirmProps, cancelProps];
  const footer = (
    <>
      <Button {...mainProps} />
      <Button {...secondaryProps} />
    </>
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <AppText tone="neutral">{message}</AppText>
      {children}
    </Sheet>
  );
}
