import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../shared/ui";
import { SerialField } from "./SerialField";

interface ManualSerialFormProps {
  autoFocus?: boolean;
  onSubmit: (serial: string) => void;
}

/** Accepts any text, because a real serial can be outside the format that the scanner offers. */
export function ManualSerialForm({ autoFocus, onSubmit }: ManualSerialFormProps): ReactElement {
  const { t } = useTranslation("scanner");
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const serial = text.trim();

  function submitSerial(): void {
    setIsSubmitted(true);
    if (serial !== "") {
      onSubmit(serial);
    }
  }

  return (
    <>
      <SerialField
        label={t("manual.label")}
        autoFocus={autoFocus}
        value={text}
        error={isSubmitted && serial === "" ? t("manual.required") : undefined}
        onChangeText={setText}
        onSubmitEditing={submitSerial}
      />
      <Button label={t("manual.submit")} onPress={submitSerial} />
    </>
  );
}
