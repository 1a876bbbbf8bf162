import { compareReadings, compareSerials, hasCoordinates, hasValues } from "@meterway/domain";
import type { Site, SiteFields } from "@meterway/domain";

export type ListedSite = Omit<SiteFields, "precision">;
type Meter = Pick<Site, "meterSerial" | "lastReadings">;

/** A list's readings have no date, but a meter only counts up. */
function hasLaterReadings(listed: Meter, site: Meter): boolean {
  const comparisons = compareReadings(listed.lastReadings, site.lastReadings);
  return (
    comparisons.length === site.lastReadings.length &&
    comparisons.every(({ consumption }) => consumption >= 0) &&
    comparisons.some(({ consumption }) => consumption > 0)
  );
}

function chooseMeter(site: Site, listed: Meter): Meter {
  const isOtherMeter = compareSerials(listed.meterSerial ?? "", site.meterSerial) === "mismatch";
  const wasReadByCompany = site.lastReadingAt !== null;
  if (isOtherMeter) {
    const { meterSerial, lastReadings } = wasReadByCompany ? site : listed;
    return { meterSerial, lastReadings };
  }
  const isListNewer = wasReadByCompany
    ? hasLaterReadings(listed, site)
    : listed.lastReadings.length > 0;
  return {
    meterSerial: site.meterSerial ?? listed.meterSerial,
    lastReadings: isListNewer ? listed.lastReadings : site.lastReadings,
  };
}

/** Updates `site` from a list, keeping its exact position, access notes and newer readings. */
export function mergeSite(site: Site, listed: ListedSite): Site {
  const { lat, lng } = site.precision === "approximate" && hasCoordinates(listed) ? listed : site;
  const mergedSite = {
    ...site,
    lat,
    lng,
    address: listed.address,
    supplyPointId: site.supplyPointId ?? listed.supplyPointId,
    accessNotes: site.accessNotes ?? listed.accessNotes,
    contactPhone: listed.contactPhone ?? site.contactPhone,
  };
  const meter = chooseMeter(site, listed);
  return hasValues(site, meter)
    ? mergedSite
    : { ...mergedSite, ...meter, lastReadingAt: null, meterRollback: null };
}
