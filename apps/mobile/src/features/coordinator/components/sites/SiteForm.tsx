import type { Site } from "@meterway/domain";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSiteForm } from "../../hooks/sites/useSiteForm";
import { EditorFrame } from "../EditorFrame";
import { SiteFieldCards } from "./SiteFieldCards";

interface SiteFormProps {
  site: Site;
}

export function SiteForm({ site }: SiteFormProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const editor = useSiteForm(site);

  return (
    <FormProvider {...editor.form}>
      <EditorFrame
        title={t("site.edit")}
        subtitle={t("site.editHint")}
        submitLabel={t("common:actions.save")}
        editor={editor}
      >
        <SiteFieldCards title={t("fields.site")} />
      </EditorFrame>
    </FormProvider>
  );
}
