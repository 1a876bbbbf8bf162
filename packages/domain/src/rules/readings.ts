import type { Reading } from "../records/reading";

/**
 * An extra digit multiplies a reading by ten. The margin spares a nearly new meter, whose
 * reading can triple between two visits.
 */
const HIGH_READING_FACTOR = 3;
const HIGH_READING_MARGIN = 250;
const CONSUMPTION_DECIMAL_COUNT = 6;

export type ReadingFlag = "lower_reading" | "high_reading";

export interface ReadingComparison {
  reading: Reading;
  previousReading: Reading;
  consumption: number;
  flag: ReadingFlag | null;
}

export function normalizeRegisterName(register: string): string {
  return register.trim().toLowerCase();
}

/**
 * Finds the earlier value of `reading`'s register. When both visits have a single register, it
 * is the same one whatever its name.
 */
export function findPreviousReading(
  reading: Pick<Reading, "register">,
  registerCount: number,
  previousReadings: Reading[],
): Reading | undefined {
  if (registerCount === 1 && previousReadings.length === 1) {
    return previousReadings[0];
  }
  const registerName = normalizeRegisterName(reading.register);
  return previousReadings.find(({ register }) => normalizeRegisterName(register) === registerName);
}

function getReadingFlag(value: number, previousValue: number): ReadingFlag | null {
  if (value < previousValue) {
    return "lower_reading";
  }
  return value > previousValue * HIGH_READING_FACTOR + HIGH_READING_MARGIN ? "high_reading" : null;
}

export function compareReading(reading: Reading, previousReading: Reading): ReadingComparison {
  const difference = reading.value - previousReading.value;
  return {
    reading,
    previousReading,
    consumption: Number(difference.toFixed(CONSUMPTION_DECIMAL_COUNT)),
    flag: getReadingFlag(reading.value, previousReading.value),
  };
}

/** Compares each reading whose register has an earlier value. */
export function compareReadings(
  readings: Reading[],
  previousReadings: Reading[],
): ReadingComparison[] {
  return readings.flatMap((reading) => {
    const previousReading = findPreviousReading(reading, readings.length, previousReadings);
    return previousReading ? [compareReading(reading, previousReading)] : [];
  });
}
