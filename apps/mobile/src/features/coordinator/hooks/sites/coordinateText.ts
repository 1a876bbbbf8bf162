import { hasCoordinates, latitudeSchema, longitudeSchema } from "@meterway/domain";
import type { Coordinates, OptionalCoordinates } from "@meterway/domain";

/** About 10 cm. */
const DECIMAL_COUNT = 6;

// The fraction is required, so that "45,46" is never read as two whole degrees.
const DECIMAL_ANGLE = /-?\d+[.,]\d+°?/.source;
const SEXAGESIMAL_ANGLE = /\d+°\s*[0-5]?\d['′’]\s*[0-5]?\d(?:[.,]\d+)?["″”]/.source;
const ANGLE = `(${DECIMAL_ANGLE}|${SEXAGESIMAL_ANGLE})`;
const PAIR_PATTERN = new RegExp(String.raw`^\(?${ANGLE}\s*([NS])?[\s,;]+${ANGLE}\s*([EW])?\)?$`);

function parseAngle(text = "", hemisphere = ""): number {
  const [degrees = 0, minutes = 0, seconds = 0] =
    text
      .replace(",", ".")
      .match(/[\d.]+/g)
      ?.map(Number) ?? [];
  const isNegative = text.startsWith("-") || hemisphere === "S" || hemisphere === "W";
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Parses a latitude and a longitude as map apps copy them. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(text.trim().toUpperCase().replace(/−/g, "-"));
  if (!match) {
    return null;
  }
  const lat = latitudeSchema.safeParse(parseAngle(match[1], match[2]));
  const lng = longitudeSchema.safeParse(parseAngle(match[3], match[4]));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}

/** Uses the decimal point in every language, as map apps expect it. */
export function formatCoordinates(value: OptionalCoordinates): string {
  return hasCoordinates(value)
    ? `${value.lat.toFixed(DECIMAL_COUNT)}, ${value.lng.toFixed(DECIMAL_COUNT)}`
    : "";
}
