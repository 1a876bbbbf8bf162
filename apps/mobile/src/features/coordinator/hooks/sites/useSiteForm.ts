import { buildEdit } from "@meterway/domain";
import type { Mutation, Site, SiteFields } from "@meterway/domain";
import { useMemo, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useAppStore, useCommands } from "../../../../connected/runtime";
import { useFormatters } from "../../../../shared/format";
import { useSchemaForm } from "../../../../shared/ui";
import { selectSiteById } from "../../../../store";
import { useEditorExit } from "../useEditorExit";
import type { EditorState } from "../useEditorExit";
import { createSiteSchema, toSiteValues } from "./siteFormSchema";
import type { SiteFormValues } from "./siteFormSchema";

interface SiteEditor extends EditorState {
  form: UseFormReturn<SiteFormValues, unknown, { site: SiteFields }>;
}

export function useSiteForm(site: Site): SiteEditor {
  const { t } = useTranslation("jobs");
  const { formatReading } = useFormatters();
  const { cacheRecords, submitMutations } = useCommands();
  const { runCommand, errorMessage } = useSubmission();
  const store = useAppStore();
  const [initialSite] = useState(site);
  const initialValues = { site: toSiteValues(initialSite, formatReading) };
  const schema = useMemo(() => z.object({ site: createSiteSchema(t) }), [t]);
  const form = useSchemaForm(schema, initialValues);
  const { discardSheetProps, finishEditing } = useEditorExit(form.formState.isDirty);

  function buildMutations(fields: SiteFields): Mutation[] {
    // The form rounds numbers, so a change is measured against the form's own initial values.
    const initialFields = schema.safeParse(initialValues).data?.site ?? initialSite;
    const edit = buildEdit<SiteFields>(initialSite, buildEdit(initialFields, fields).payload);
    const hasChanges = Object.keys(edit.payload).length > 0;
    return hasChanges ? [{ entity: "site", entityId: site.id, op: "upsert", ...edit }] : [];
  }

  const submitForm = form.handleSubmit((output) =>
    runCommand(async () => {
      if (!selectSiteById(store.getState(), site.id)) {
        await cacheRecords({ sites: [site] });
      }
      const mutations = buildMutations(output.site);
      await submitMutations(mutations);
      finishEditing(t("site.saved"), { record: site, mutations });
    }),
  );

  return { form, errorMessage, discardSheetProps, submitForm };
}
