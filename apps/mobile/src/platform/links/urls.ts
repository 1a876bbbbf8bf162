import { hasCoordinates } from "@meterway/domain";
import type { Site } from "@meterway/domain";
import type { Device } from "../device/Device";

/** Targets the coordinates of an exact site, and the address of any other. */
export function buildNavigationUrl(
  site: Pick<Site, "address" | "lat" | "lng" | "precision">,
  operatingSystem: Device["operatingSystem"],
): string {
  const isExact = site.precision === "exact" && hasCoordinates(site);
  const target = isExact
    ? `${site.lat.toFixed(6)},${site.lng.toFixed(6)}`
    : encodeURIComponent(site.address);
  if (operatingSystem === "android") {
    return `geo:0,0?q=${target}`;
  }
  return `https://maps.apple.com/?${isExact ? "daddr" : "q"}=${target}`;
}

const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()./\u2010-\u2015-]{3,}\d/;

/** Dials the first number in free text such as `+49 (0)30 123456 ext. 2`. Null if there is none. */
export function buildPhoneUrl(contactPhone: string): string | null {
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(contactPhone)?.[0];
  if (!phoneNumber) {
    return null;
  }
  // A bracketed trunk prefix is not dialled after a country code.
  return `tel:${phoneNumber.replace("(0)", "").replace(/[^\d+]/g, "")}`;
}
