import type { ImportResult } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../shared/ui";
import type { PressHandler } from "../../../../shared/ui";
import { isFieldMapped } from "../../hooks/importing/importChoices";

interface ConfirmButtonProps {
  result: ImportResult;
  onConfirm: PressHandler;
}

/** While the import is not possible, the button's label says why. */
export function ConfirmButton({ result, onConfirm }: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation("importing");

  function getDisabledLabel(): string | null {
    if (result.questions.length > 0) {
      return t("actions.answerFirst", { count: result.questions.length });
    }
    if (!isFieldMapped(result.mapping, "address")) {
      return t("actions.chooseAddressFirst");
    }
    return result.createdCount === 0 ? t("actions.nothingNew") : null;
  }

  const disabledLabel = getDisabledLabel();
  return (
    <Button
      label={disabledLabel ?? t("actions.import", { count: result.createdCount })}
      disabled={disabledLabel !== null}
      onPress={onConfirm}
    />
  );
}
