import type { ImportResult } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../../../../shared/ui";
import type { PressHandler } from "../../../../shared/ui";
import { isFieldMapped } from "../../hooks/importing/importChoices";

interface ConfirmButtonProps {
  result: ImportResult;
  onConfirm: PressHandler;
}

/** While the import is not possible, a banner says why instead. */
export function ConfirmButton({ result, onConfirm }: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation("importing");

  if (result.questions.length > 0) {
    return (
      <Banner
        tone="neutral"
        message={t("actions.answerFirst", { count: result.questions.length })}
      />
    );
  }
  if (!isFieldMapped(result.mapping, "address")) {
    return <Banner tone="neutral" message={t("actions.chooseAddressFirst")} />;
  }
  if (result.createdCount === 0) {
    return <Banner tone="neutral" message={t("actions.nothingNew")} />;
  }
  return <Button label={t("actions.import", { count: result.createdCount })} onPress={onConfirm} />;
}
