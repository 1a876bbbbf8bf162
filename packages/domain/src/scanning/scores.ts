import { findDinSerial } from "./serialFormat";

/** Text from a frame that may be a serial. Only the order of scores has a meaning. */
export interface ScoredText {
  text: string;
  score: number;
  /** Another way to delimit the text. It is offered only if it matches an expected or known serial. */
  isMatchOnly?: boolean;
}

export const SCORES = {
  namedInBarcode: 9,
  plainBarcode: 5,
  afterSerialLabel: 6,
  dinFormat: 7,
  codedNumber: 1,
  typicalLength: 1,
  manyDigits: 2,
  /** Multiplied by the share of characters that are digits. */
  digitShare: 1,
  productCode: -2,
  alternativeGrouping: -3,
  dialOrPhoneNumber: -4,
  otherMarking: -10,
  word: -20,
};

/** A short code before a running number, as in "18M367911". No dial reads so, even with look-alikes. */
const CODED_NUMBER_PATTERN = /^\w{0,3}[^\dOISBZ-]\w?\d{6,}$/;
const MIN_TYPICAL_LENGTH = 8;
const MAX_TYPICAL_LENGTH = 16;
const MIN_TYPICAL_DIGIT_COUNT = 6;
/** Text with fewer digits is a model name or a misread word, as in "ZMF120AC" or "E1STER". */
const MIN_DIGIT_COUNT = 4;

/** Scores `text` by its characters alone. */
export function scoreShape(text: string): number {
  const digitCount = text.replace(/\D/g, "").length;
  if (digitCount < MIN_DIGIT_COUNT) {
    return SCORES.word;
  }
  const hasTypicalLength = text.length >= MIN_TYPICAL_LENGTH && text.length <= MAX_TYPICAL_LENGTH;
  return (
    (findDinSerial(text) === text ? SCORES.dinFormat : 0) +
    (CODED_NUMBER_PATTERN.test(text) ? SCORES.codedNumber : 0) +
    (hasTypicalLength ? SCORES.typicalLength : 0) +
    (digitCount >= MIN_TYPICAL_DIGIT_COUNT ? SCORES.manyDigits : 0) +
    (digitCount / text.length) * SCORES.digitShare
  );
}
