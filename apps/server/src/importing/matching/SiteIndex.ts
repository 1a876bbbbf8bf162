import {
  getAddressKey,
  getMeterKey,
  getSiteKey,
  getSupplyPointKey,
  getUnidentifiedKey,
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
    if (getSiteKey(site) === null) {
      this.unidentifiedSites.addValue(getUnidentifiedKey(site), site);
    }
  }

  /** Marks a site as used by a row, so that only its own identifier matches it again. */
  claimSite(siteId: string): void {
    this.claimedIds.add(siteId);
  }

  findSite(row: SiteIdentity): IndexedSite | undefined {
    if (getSiteKey(row) === null) {
      return this.findByAddress(row);
    }
    return this.bySupplyPoint.getValues(getSupplyPointKey(row))[0] ?? this.findByMeter(row);
  }

  /** Two different supply point ids are two sites, whatever their address and serial. */
  private findByMeter(row: SiteIdentity): IndexedSite | undefined {
    const [site] = this.byMeter.getValues(getMeterKey(row));
    const canTakeId = site?.supplyPointId === null && !this.claimedIds.has(site.id);
    return row.supplyPointId === null || canTakeId ? site : undefined;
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
