import { compactText } from "./search";

interface ParsedAddress {
  /** As written, without the house number. */
  street: string;
  houseNumber: number | null;
  /** Lower case and without punctuation: "a" for "12/A", "bis" for "12 bis". */
  houseSuffix: string;
  /** As written, without the postcode. Empty if the address names none. */
  town: string;
}

/** Keys that ignore case, accents and punctuation, and sort correctly with `<`. */
export interface AddressKeys {
  /** Equal for one street of one town. */
  streetKey: string;
  /** Equal for all flats of one house. */
  buildingKey: string;
  /** Orders by town, street, natural house number and flat. */
  sortKey: string;
}

const PADDED_NUMBER_LENGTH = 6;

/** A comma, a line break, or the space before a five-digit postcode and its town. */
const PART_SEPARATOR_PATTERN = /[,;\n]|\s(?=\d{5}\s+\D)/;
const FLAT =
  /(?:^|\s)(?:flat|apartment|apt|unit|suite|floor|interno|int|scala|piano|wohnung|whg|appartement|appt|b[aâ]timent|b[aâ]t|[eé]tage)\.? (?:\d+[a-z]?|[a-z]\d*)(?= |$)/
    .source;
/** A flat starts a part or follows a house number; "Via della Scala 4" names none. */
const FLAT_PATTERN = new RegExp(`(^|\\d[a-z]?)(?:${FLAT})+`, "i");
const TRAILING_FLAT_PATTERN = new RegExp(`(?:${FLAT})+$`, "i");
const POSTCODE_PATTERN = /\S*\d\S*/g;

const SUFFIX = " ?(?:bis|ter|quater)| ?[/-] ?[a-z\\d]{1,4}";
const NUMBER_LABEL = "(?:n|nr|no|n°)\\.? ?";
/** A detached N, E, S or W after a leading number is a compass point of the street. */
const LEADING_NUMBER_PATTERN = new RegExp(`^(\\d+)(${SUFFIX}|[a-z]| [a-dt])? (.+)$`, "i");
const TRAILING_NUMBER_PATTERN = new RegExp(
  `^(.*?[ .])(?:${NUMBER_LABEL})?(\\d+)(${SUFFIX}| ?[a-z])?$`,
  "i",
);
const NUMBER_ONLY_PATTERN = new RegExp(`^(?:${NUMBER_LABEL})?\\d+(?:${SUFFIX}| ?[a-z])?$`, "i");
const LEADING_POSTCODE_PATTERN = /^\d{4,5}\b/;

/** Splits at separators, drops flats, and joins a lone house number to its street. */
function splitAddress(address: string): string[] {
  const parts = address
    .split(PART_SEPARATOR_PATTERN)
    .map((part) => part.replace(/\s+/g, " ").replace(FLAT_PATTERN, "$1").trim())
    .filter(Boolean);
  const [firstPart = "", secondPart = "", ...otherParts] = parts;
  const hasLoneNumber =
    NUMBER_ONLY_PATTERN.test(firstPart) ||
    (NUMBER_ONLY_PATTERN.test(secondPart) &&
      !LEADING_POSTCODE_PATTERN.test(secondPart) &&
      !LEADING_NUMBER_PATTERN.test(firstPart));
  return hasLoneNumber ? [`${firstPart} ${secondPart}`.trim(), ...otherParts] : parts;
}

function parseStreetPart(part: string): Omit<ParsedAddress, "town"> | null {
  let [, digits, suffix, street] = LEADING_NUMBER_PATTERN.exec(part) ?? [];
  if (street === undefined) {
    [, street, digits, suffix] = TRAILING_NUMBER_PATTERN.exec(part) ?? [];
  }
  if (street === undefined) {
    return null;
  }
  return {
    street: street.replace(TRAILING_FLAT_PATTERN, "").trim(),
    houseNumber: Number(digits),
    houseSuffix: compactText(suffix ?? ""),
  };
}

function findTown(parts: string[]): string {
  return parts.map((part) => part.replace(POSTCODE_PATTERN, "").trim()).find(Boolean) ?? "";
}

/** Reads an address in English, French, German or Italian order. */
export function parseAddress(address: string): ParsedAddress {
  const parts = splitAddress(address);
  for (const [index, part] of parts.entries()) {
    if (index > 0 && LEADING_POSTCODE_PATTERN.test(part)) {
      break;
    }
    const streetPart = parseStreetPart(part);
    if (streetPart) {
      return { ...streetPart, town: findTown(parts.slice(index + 1)) };
    }
  }
  const [street = address.trim(), ...otherParts] = parts;
  return { street, houseNumber: null, houseSuffix: "", town: findTown(otherParts) };
}

function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, "0"));
}

export function getAddressKeys(address: string): AddressKeys {
  const { street, houseNumber, houseSuffix, town } = parseAddress(address);
  const streetName = padNumbers(compactText(street)).replace(/str$/, "strasse");
  const streetKey = `${compactText(town)} ${streetName}`;
  const buildingKey = `${streetKey} ${padNumbers(`${houseNumber ?? ""} ${houseSuffix}`)}`;
  return { streetKey, buildingKey, sortKey: `${buildingKey} ${padNumbers(compactText(address))}` };
}
