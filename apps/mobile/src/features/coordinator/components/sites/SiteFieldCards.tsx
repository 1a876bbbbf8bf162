import {
  MAX_ADDRESS_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from "@meterway/domain";
import type { ReactElement, ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, FormTextField } from "../../../../shared/ui";
import type { SiteFormValues } from "../../hooks/sites/siteFormSchema";
import { MeterCard } from "./MeterCard";
import { PositionCard } from "./PositionCard";

interface SiteFieldCardsProps {
  /** The first card's heading. */
  title: string;
  trailing?: ReactNode;
}

/** Edits the `site` value of the enclosing form. Autofill is off: it offers the user's own data. */
export function SiteFieldCards({ title, trailing }: SiteFieldCardsProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { control } = useFormContext<SiteFormValues>();

  return (
    <>
      <Card title={title} trailing={trailing}>
        <FormTextField
          control={control}
          name="site.address"
          label={t("fields.address")}
          placeholder={t("site.addressPlaceholder")}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_ADDRESS_LENGTH}
        />
        <FormTextField
          control={control}
          name="site.supplyPointId"
          label={t("fields.supplyPoint")}
          hint={t("site.supplyPointHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
      <PositionCard />
      <MeterCard />
      <Card title={t("site.access")}>
        <FormTextField
          multiline
          control={control}
          name="site.accessNotes"
          label={t("fields.accessNotes")}
          placeholder={t("site.accessNotesPlaceholder")}
          maxLength={MAX_NOTE_LENGTH}
        />
        <FormTextField
          control={control}
          name="site.contactPhone"
          label={t("fields.contactPhone")}
          keyboardType="phone-pad"
          autoComplete="off"
          maxLength={MAX_LABEL_LENGTH}
        />
      </Card>
    </>
  );
}
