/** Text from a frame that may be a serial. Only the order of scores has a meaning. */
export interface ScoredText {
  text: string;
  score: number;
  /** A part of a longer number. It is offered only if it matches an expected or known serial. */
  isFragment?: boolean;
}

export const SCORES = {
  namedInBarcode: 9,
  plainBarcode: 5,
  afterSerialLabel: 6,
  dinFormat: 7,
  typicalLength: 1,
  manyDigits: 2,
  /** Multiplied by the share of characters that are digits. */
  digitShare: 1,
  productCode: -2,
  alternativeGrouping: -3,
  likeDialReading: -4,
  otherMarking: -10,
  word: -20,
};

/** DIN 43863-5: medium, maker, production block, and eight digits. */
export const DIN_PATTERN = /^\d[A-Z]{3}[0-9A-F]{2}\d{8}$/;
const MIN_TYPICAL_LENGTH = 8;
const MAX_TYPICAL_LENGTH = 16;
const MIN_TYPICAL_DIGIT_COUNT = 6;

/** Scores `text` by its characters alone. */
export function scoreShape(text: string): number {
  const digitCount = text.replace(/\D/g, "").length;
  // One digit may be a misread letter, as in "E1STER".
  if (digitCount <= 1) {
    return SCORES.word;
  }
  const hasTypicalLength = text.length >= MIN_TYPICAL_LENGTH && text.length <= MAX_TYPICAL_LENGTH;
  return (
    (DIN_PATTERN.test(text) ? SCORES.dinFormat : 0) +
    (hasTypicalLength ? SCORES.typicalLength : 0) +
    (digitCount >= MIN_TYPICAL_DIGIT_COUNT ? SCORES.manyDigits : 0) +
    (digitCount / text.length) * SCORES.digitShare
  );
}
