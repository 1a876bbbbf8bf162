import { idSchema, jobFieldsSchema } from "@meterway/domain";
import type { Assignment, Job, JobFields, SiteFields } from "@meterway/domain";
import type { TFunction } from "i18next";
import { z } from "zod";
import { BLANK_SITE, createSiteSchema } from "../sites/siteFormSchema";
import type { SiteFormValues, SiteValues } from "../sites/siteFormSchema";

export type EditableJobFields = Omit<JobFields, "siteId" | "order">;

export interface JobFormValues extends Omit<EditableJobFields, keyof Assignment>, SiteFormValues {
  assignment: Assignment;
  /** Selects whether `site` or `siteId` is validated and used. */
  isNewSite: boolean;
  siteId: string;
}

export interface JobFormOutput {
  fields: EditableJobFields;
  /** An existing site's id, or the fields of a new site. */
  site: string | SiteFields;
}

export function toJobFormValues(
  job: Pick<Job, "contractId" | "plannedDate"> & Partial<Job>,
): JobFormValues {
  return {
    contractId: job.contractId,
    type: job.type ?? "reading",
    plannedDate: job.plannedDate,
    assignment: { crewId: job.crewId ?? null, assigneeId: job.assigneeId ?? null },
    clientReference: job.clientReference ?? "",
    instructions: job.instructions ?? "",
    isNewSite: false,
    siteId: job.siteId ?? "",
    site: BLANK_SITE,
  };
}

export function createJobFormSchema(t: TFunction<"jobs">): z.ZodType<JobFormOutput, JobFormValues> {
  const assignmentMask = { crewId: true, assigneeId: true } as const;
  const commonSchema = jobFieldsSchema
    .omit({ order: true, ...assignmentMask })
    .extend({ assignment: jobFieldsSchema.pick(assignmentMask) });

  return z
    .discriminatedUnion("isNewSite", [
      commonSchema.extend({
        isNewSite: z.literal(true),
        siteId: z.string(),
        site: createSiteSchema(t),
      }),
      commonSchema.extend({
        isNewSite: z.literal(false),
        siteId: z.string().min(1, t("picker.required")).pipe(idSchema),
        site: z.custom<SiteValues>(),
      }),
    ])
    .transform((values) => {
      const { isNewSite, siteId, site, assignment, ...fields } = values;
      return {
        fields: { ...fields, ...assignment },
        site: values.isNewSite ? values.site : siteId,
      };
    });
}
