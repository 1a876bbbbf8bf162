import { MAX_LABEL_LENGTH } from "@meterway/domain";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Divider, EqualColumns, FormTextField } from "../../../../shared/ui";
import type { SiteFormValues } from "../../hooks/sites/siteFormSchema";

interface ReadingFieldsProps {
  index: number;
  onRemove: () => void;
}

/** One register's last reading. */
export function ReadingFields({ index, onRemove }: ReadingFieldsProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const { control } = useFormContext<SiteFormValues>();
  const number = index + 1;

  return (
    <>
      <Divider />
      <FormTextField
        control={control}
        name={`site.lastReadings.${index}.value`}
        label={t("fields.lastReading", { count: 1 })}
        aria-label={t("readings.valueLabel", { number })}
        keyboardType="decimal-pad"
        textVariant="mono"
        maxLength={MAX_LABEL_LENGTH}
        action={{
          icon: "delete-outline",
          label: t("readings.remove", { number }),
          onPress: onRemove,
        }}
      />
      <EqualColumns>
        <FormTextField
          control={control}
          name={`site.lastReadings.${index}.register`}
          label={t("readings.register")}
          aria-label={t("readings.registerLabel", { number })}
          placeholder={t("common:register.unnamed")}
          autoCorrect={false}
          maxLength={MAX_LABEL_LENGTH}
        />
        <FormTextField
          control={control}
          name={`site.lastReadings.${index}.unit`}
          label={t("readings.unit")}
          aria-label={t("readings.unitLabel", { number })}
          placeholder={t("readings.unitPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LABEL_LENGTH}
        />
      </EqualColumns>
    </>
  );
}
