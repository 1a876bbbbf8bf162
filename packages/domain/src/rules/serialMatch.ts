export function normalizeSerial(serial: string): string {
  return serial.replace(/\s/g, "").toUpperCase();
}

/** `unknown` means that one of the serials is missing: a mismatch needs both. */
type SerialComparison = "match" | "mismatch" | "unknown";

/** Compares two serials, ignoring case and spaces. */
export function compareSerials(
  scannedSerial: string,
  expectedSerial: string | null,
): SerialComparison {
  const scanned = normalizeSerial(scannedSerial);
  const expected = normalizeSerial(expectedSerial ?? "");
  if (scanned === "" || expected === "") {
    return "unknown";
  }
  return scanned === expected ? "match" : "mismatch";
}
