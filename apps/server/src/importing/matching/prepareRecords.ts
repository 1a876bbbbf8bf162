import type { Queryable } from "../../db/pool";
import type { ListedJob } from "../values/rowReader";
import { buildImportRecords } from "./buildImportRecords";
import type { ImportRecords, ImportTarget } from "./buildImportRecords";
import {
  selectCandidateJobs,
  selectCandidateSites,
  selectManualJobs,
  selectTakenIds,
} from "./candidateQueries";
import { buildWithDerivedIds } from "./derivedIds";
import { excludeManualJobs, matchJobs } from "./matchJobs";
import { matchSites } from "./matchSites";

/** Computes the records that `rows` add or change. It loads only the jobs and sites that they can match. */
export async function prepareRecords(
  client: Queryable,
  rows: ListedJob[],
  target: ImportTarget,
): Promise<ImportRecords> {
  const { contract } = target;
  const { companyId } = contract;
  const jobs = await selectCandidateJobs(client, contract, rows);
  const { newRows, claimedSiteIds } = await matchJobs(rows, jobs);

  const sites = await selectCandidateSites(client, companyId, newRows);
  const siteIds = sites.map(({ id }) => id);
  const siteMatches = await buildWithDerivedIds(
    {
      namespace: companyId,
      takenIds: siteIds,
      selectTakenIds: (ids) => selectTakenIds(client, companyId, "sites", ids),
    },
    (createSiteId) => matchSites(newRows, sites, claimedSiteIds, createSiteId),
  );

  const manualJobs = await selectManualJobs(client, contract, siteIds);
  const newMatches = excludeManualJobs(siteMatches, manualJobs);
  return buildWithDerivedIds(
    {
      namespace: contract.id,
      takenIds: [],
      selectTakenIds: (ids) => selectTakenIds(client, companyId, "jobs", ids),
    },
    (createJobId) => buildImportRecords(newMatches, sites, target, createJobId),
  );
}
