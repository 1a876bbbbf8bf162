import { normalizeSerial } from "@meterway/domain";
import type { Site } from "@meterway/domain";
import type { ListedJob } from "../values/rowReader";

export type SiteIdentity = Pick<Site, "address" | "supplyPointId" | "meterSerial" | "accessNotes">;

export function getAddressKey({ address }: SiteIdentity): string {
  return address
    .toLowerCase()
    .replace(/[\s,.'’\p{Dash}]+/gu, " ")
    .trim();
}

export function getSupplyPointKey({ supplyPointId }: SiteIdentity): string | null {
  return supplyPointId && normalizeSerial(supplyPointId);
}

export function getMeterKey(site: SiteIdentity): string | null {
  return site.meterSerial && `${getAddressKey(site)}\n${normalizeSerial(site.meterSerial)}`;
}

/** False for a site that only its address describes. */
export function isIdentified({ supplyPointId, meterSerial }: SiteIdentity): boolean {
  return supplyPointId !== null || meterSerial !== null;
}

/** Returns null for a site that is not identified. */
export function getSiteKey(site: SiteIdentity): string | null {
  return getSupplyPointKey(site) ?? getMeterKey(site);
}

/** Among unidentified meters at one address, only the access notes tell one from another. */
export function getUnidentifiedKey(site: SiteIdentity): string {
  return `${getAddressKey(site)}\n${site.accessNotes ?? ""}`;
}

/**
 * Identifies a row without its client reference. The key is stored with the job, so that the row
 * still matches after the job is rescheduled or its meter is replaced.
 */
export function getRowKey(row: ListedJob): string {
  return [getSiteKey(row) ?? getAddressKey(row), row.type, row.plannedDate].join("\n");
}
