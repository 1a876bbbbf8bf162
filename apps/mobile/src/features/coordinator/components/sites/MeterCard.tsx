import { MAX_LABEL_LENGTH, MAX_REGISTER_COUNT } from "@meterway/domain";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, FormTextField } from "../../../../shared/ui";
import { BLANK_READING } from "../../hooks/sites/siteFormSchema";
import type { SiteFormValues } from "../../hooks/sites/siteFormSchema";
import { ReadingFields } from "./ReadingFields";

export function MeterCard(): ReactElement {
  const { t } = useTranslation("jobs");
  const { control, getValues } = useFormContext<SiteFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "site.lastReadings" });

  function addReading(): void {
    append({ ...BLANK_READING, unit: getValues("site.lastReadings").at(-1)?.unit ?? "" });
  }

  return (
    <Card title={t("site.meter")}>
      <FormTextField
        control={control}
        name="site.meterSerial"
        label={t("fields.serial")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        textVariant="monoSmall"
        maxLength={MAX_LABEL_LENGTH}
      />
      {fields.map(({ id }, index) => (
        <ReadingFields key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_REGISTER_COUNT && (
        <Button
          variant="tonal"
          icon="add"
          label={t(fields.length === 0 ? "readings.addFirst" : "readings.addRegister")}
          onPress={addReading}
        />
      )}
    </Card>
  );
}
