import {
  getAddressKey,
  getMeterKey,
  getSupplyPointKey,
  getUnidentifiedKey,
  isIdentified,
} from "./matchKeys";
import type { SiteIdentity } from "./matchKeys";
import { MultiMap } from "./MultiMap";

export type IndexedSite = SiteIdentity & { id: string };

/** Finds the site that a row describes. */
export class SiteIndex {
  private readonly bySupplyPoint = new MultiMap<IndexedSite>();
  private readonly byMeter = new MultiMap<IndexedSite>();
  private readonly byAddress = new MultiMap<IndexedSite>();
  private readonly unidentifiedSites = new MultiMap<IndexedSite>();
  private readonly claimedIds = new Set<string>();

  addSite(site: IndexedSite): void {
    this.bySupplyPoint.addValue(getSupplyPointKey(site), site);
    this.byMeter.addValue(getMeterKey(site), site);
    this.byAddress.addValue(getAddressKey(site), site);
    if (!isIdentified(site)) {
      this.unidentifiedSites.addValue(getUnidentifiedKey(site), site);
    }
  }

  /** Marks a site as used by a row, so that only its own identifier matches it again. */
  claimSite(siteId: string): void {
    this.claimedIds.add(siteId);
  }

  findSite(row: SiteIdentity): IndexedSite | undefined {
    if (!isIdentified(row)) {
      return this.findByAddress(row);
    }
    return this.bySupplyPoint.getValues(getSupplyPointKey(row))[0] ?? this.findByMeter(row);
  }

  /** Two different supply point ids are two sites, whatever their address and serial. */
  private findByMeter(row: SiteIdentity): IndexedSite | undefined {
    const sites = this.byMeter.getValues(getMeterKey(row));
    return row.supplyPointId === null
      ? sites[0]
      : sites.find(({ id, supplyPointId }) => supplyPointId === null && !this.claimedIds.has(id));
  }

  private findByAddress(row: SiteIdentity): IndexedSite | undefined {
    // The only site at an address matches even after a visit has recorded its serial.
    const sites = this.byAddress.getValues(getAddressKey(row));
    const key = getUnidentifiedKey(row);
    let site = sites.length === 1 ? sites[0] : this.unidentifiedSites.takeValue(key);
    while (site && this.claimedIds.has(site.id)) {
      site = this.unidentifiedSites.takeValue(key);
    }
    return site;
  }
}
