import type { LookAlike, SerialCandidate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../../shared/ui";
import { SerialComparison } from "./SerialComparison";

interface LookAlikeSheetProps extends Pick<SerialCandidate, "serial" | "match"> {
  lookAlike: LookAlike;
  onConfirm: (serial: string) => void;
  onClose: () => void;
}

export function LookAlikeSheet({
  serial,
  match,
  lookAlike,
  onConfirm,
  onClose,
}: LookAlikeSheetProps): ReactElement {
  const { t } = useTranslation("scanner");
  return (
    <ConfirmSheet
      visible
      title={t("lookAlike.title")}
      message={t(
        lookAlike.differingIndexes.length > 0 ? "lookAlike.characters" : "lookAlike.hyphens",
      )}
      confirmLabel={t("lookAlike.confirm", { serial })}
      cancelLabel={t("scanAgain")}
      onConfirm={() => onConfirm(serial)}
      onClose={onClose}
    >
      <SerialComparison
        original={{ label: t("lookAlike.asRead"), value: lookAlike.textAsRead }}
        proposed={{ label: t(`lookAlike.${match ?? "suggested"}`), value: serial }}
        markedIndexes={lookAlike.differingIndexes}
      />
    </ConfirmSheet>
  );
}
