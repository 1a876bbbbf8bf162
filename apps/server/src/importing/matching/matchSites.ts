import { forEachInBatches, mapInBatches } from "../batches";
import type { ListedJob } from "../values/rowReader";
import type { IdFactory } from "./derivedIds";
import { getSiteKey, getUnidentifiedKey, isIdentified } from "./matchKeys";
import { SiteIndex } from "./SiteIndex";
import type { IndexedSite } from "./SiteIndex";

export interface SiteMatch {
  row: ListedJob;
  /** The id of an existing site, or a new id. */
  siteId: string;
}

/** Returns `rows` in file order, each with its site. */
export async function matchSites(
  rows: ListedJob[],
  sites: IndexedSite[],
  claimedSiteIds: string[],
  createSiteId: IdFactory,
): Promise<SiteMatch[]> {
  const siteIndex = new SiteIndex();
  await forEachInBatches(sites, (site) => siteIndex.addSite(site));
  claimedSiteIds.forEach((siteId) => siteIndex.claimSite(siteId));

  // Rows that identify their meter choose first, so that a bare address cannot take their site.
  const orderedRows = [...rows.filter(isIdentified), ...rows.filter((row) => !isIdentified(row))];
  const matches = await mapInBatches(orderedRows, (row) => {
    let site = siteIndex.findSite(row);
    if (!site) {
      const { address, supplyPointId, meterSerial, accessNotes } = row;
      const id = createSiteId(getSiteKey(row) ?? getUnidentifiedKey(row));
      site = { id, address, supplyPointId, meterSerial, accessNotes };
      siteIndex.addSite(site);
    }
    siteIndex.claimSite(site.id);
    return { row, siteId: site.id };
  });
  return matches.sort((first, second) => first.row.rowNumber - second.row.rowNumber);
}
