import {
  buildNewJob,
  buildNewSite,
  IMPORT_PREVIEW_ROW_COUNT,
  importRowSchema,
  reviseSite,
} from "@meterway/domain";
import type { Contract, ImportRow, Job, MutationContext, Site } from "@meterway/domain";
import { mapInBatches } from "../batches";
import type { IdFactory } from "./derivedIds";
import { getRowKey } from "./matchKeys";
import type { SiteMatch } from "./matchSites";
import { mergeSite } from "./mergeSite";

export type ImportTarget = Pick<MutationContext, "actor" | "now" | "today"> & {
  contract: Contract;
};

export interface ImportedRow {
  job: Job;
  rowKey: string;
}

export interface ImportRecords {
  importedRows: ImportedRow[];
  /** New sites, and existing ones that the list changes. */
  sites: Site[];
  previewRows: ImportRow[];
}

export async function buildImportRecords(
  siteMatches: SiteMatch[],
  existingSites: Site[],
  target: ImportTarget,
  createJobId: IdFactory,
): Promise<ImportRecords> {
  const { contract, today } = target;
  const defaultDate = contract.startDate > today ? contract.startDate : today;
  const sitesById = new Map(existingSites.map((site) => [site.id, site]));
  const changedSitesById = new Map<string, Site>();
  const getSite = (id: string): Site | undefined => changedSitesById.get(id) ?? sitesById.get(id);

  const importedRows = await mapInBatches(siteMatches, ({ row, siteId }) => {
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
    const rowKey = getRowKey(row);
    const id = createJobId([siteId, clientReference, rowKey].join("\n"));
    return { job: buildNewJob(id, jobFields, target), rowKey };
  });

  return {
    importedRows,
    sites: [...changedSitesById.values()],
    previewRows: importedRows
      .slice(0, IMPORT_PREVIEW_ROW_COUNT)
      .map(({ job }) =>
        importRowSchema.parse({ ...getSite(job.siteId), ...job, rowNumber: job.order }),
      ),
  };
}
