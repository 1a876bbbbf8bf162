import { getAddressKeys } from "@meterway/domain";
import type { Coordinates, Site } from "@meterway/domain";
import { fitRegion } from "../../../../shared/map/region";
import type { MapRegion } from "../../../../shared/map/region";

const EUROPE_REGION: MapRegion = { lat: 48, lng: 9, latDelta: 24, lngDelta: 24 };

/** Where to look for `address`: around the known sites of its street, else around all of them. */
export function estimateRegion(
  address: string,
  sites: readonly (Pick<Site, "address"> & Coordinates)[],
): MapRegion {
  const { streetKey } = getAddressKeys(address);
  const streetSites = sites.filter((site) => getAddressKeys(site.address).streetKey === streetKey);
  return fitRegion(streetSites) ?? fitRegion(sites) ?? EUROPE_REGION;
}
