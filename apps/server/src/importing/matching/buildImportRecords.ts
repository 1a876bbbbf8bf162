import {
  buildNewJob,
  buildNewSite,
  IMPORT_PREVIEW_ROW_COUNT,
  importRowSchema,
  reviseSite,
} from "@meterway/domain";
import type { Contract, ImportRow, Job, MutationContext, Site } from "@meterway/domain";
import type { IdFactory } from "./derivedIds";
import { getRowKey } from "./matchKeys";
import type { NewRow } from "./matchRows";
import { mergeSite } from "./mergeSite";

export type ImportTarget = Pick<MutationContext, "actor" | "now" | "today"> & {
  contract: Contract;
};

export interface ImportRecords {
  jobs: Job[];
  /** Parallel to `jobs`. */
  rowKeys: string[];
  /** New sites, and existing ones that the list changes. */
  sites: Site[];
  previewRows: ImportRow[];
}

export function buildImportRecords(
  newRows: NewRow[],
  existingSites: Site[],
  target: ImportTarget,
  createJobId: IdFactory,
): ImportRecords {
  const { contract, today } = target;
  const defaultDate = contract.startDate > today ? contract.startDate : today;
  const sitesById = new Map(existingSites.map((site) => [site.id, site]));
  const changedSitesById = new Map<string, Site>();
  const getSite = (id: string): Site | undefined => changedSitesById.get(id) ?? sitesById.get(id);

  const jobs = newRows.map(({ row, siteId }) => {
    const { rowNumber, clientReference, type, plannedDate, instructions, ...listedSite } = row;
    const site = getSite(siteId);
    const [changedSite] = site
      ? reviseSite(site, mergeSite(site, listedSite), target)
      : [buildNewSite(siteId, listedSite, target)];
    if (changedSite) {
      changedSitesById.set(siteId, changedSite);
    }
    const jobFields = {
      contractId: contract.id,
      siteId,
      type,
      clientReference,
      instructions,
      plannedDate: plannedDate ?? defaultDate,
      // Clients list their meters in walking order.
      order: rowNumber,
    };
    const id = createJobId([siteId, clientReference, getRowKey(row)].join("\n"));
    return buildNewJob(id, jobFields, target);
  });

  return {
    jobs,
    rowKeys: newRows.map(({ row }) => getRowKey(row)),
    sites: [...changedSitesById.values()],
    previewRows: jobs
      .slice(0, IMPORT_PREVIEW_ROW_COUNT)
      .map((job) =>
        importRowSchema.parse({ ...getSite(job.siteId), ...job, rowNumber: job.order }),
      ),
  };
}
