const MIN_SERIAL_LENGTH = 6;
export const MAX_SERIAL_LENGTH = 20;

const SERIAL_PATTERN = /^[A-Z0-9]+(-[A-Z0-9]+)*$/i;
/** DIN 43863-5: medium, maker, production block, and eight digits. */
const DIN_SERIAL_PATTERN = /\d[A-Z]{3}[0-9A-F]{2}\d{8}(?!\d)/;
/** O or I after a digit. S, B or Z only after three, because a real letter often follows the year. */
const MISREAD_DIGIT_PATTERN = /(?<=\d)[OI](?![A-Z])|(?<=\d{3})[SBZ](?=\d)/g;
const LOOK_ALIKE_DIGITS: Record<string, string> = { O: "0", I: "1", S: "5", B: "8", Z: "2" };

/** Hyphens stay in a serial but do not count towards its length. */
function getSerialLength(serial: string): number {
  return serial.replace(/-/g, "").length;
}

export function hasSerialFormat(text: string): boolean {
  const length = getSerialLength(text);
  return length >= MIN_SERIAL_LENGTH && length <= MAX_SERIAL_LENGTH && SERIAL_PATTERN.test(text);
}

export function findDinSerial(text: string): string | undefined {
  return DIN_SERIAL_PATTERN.exec(text)?.[0];
}

/** Normalized serials that differ only in look-alike characters and hyphens have the same key. */
export function getLookAlikeKey(serial: string): string {
  return serial
    .replace(/-/g, "")
    .replace(/[A-Z]/g, (letter) => LOOK_ALIKE_DIGITS[letter] ?? letter);
}

/** Replaces each look-alike letter inside a number by its digit. */
export function replaceMisreadDigits(text: string): string {
  return text.replace(MISREAD_DIGIT_PATTERN, getLookAlikeKey);
}

/** Returns the indexes of the letters and digits in `serial` that `textAsRead` has otherwise. */
export function findDifferingIndexes(serial: string, textAsRead: string): number[] {
  const readCharacters = textAsRead.replace(/-/g, "");
  return [...serial.matchAll(/[^-]/g)]
    .filter(([character], position) => character !== readCharacters[position])
    .map(({ index }) => index);
}
