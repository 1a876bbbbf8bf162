import { normalizeSerial } from "../rules/serialMatch";
import { findBarcodeCandidates } from "./barcodeCandidates";
import type { ScoredText } from "./scores";
import { findDifferingIndexes, getLookAlikeKey, replaceMisreadDigits } from "./serialFormat";
import { findTextCandidates } from "./textCandidates";

export interface ScanInput {
  /** The recognized lines of one camera frame, in reading order. */
  lines: string[];
  /** The payloads of the frame's barcodes and QR codes. */
  barcodes?: string[];
  expectedSerial?: string | null;
  /** The serials of the day's other jobs. */
  knownSerials?: string[];
}

export interface LookAlike {
  textAsRead: string;
  /** Indexes in the candidate's `serial`. Empty if only hyphens differ. */
  differingIndexes: number[];
}

export interface SerialCandidate {
  /** In upper case, without spaces. */
  serial: string;
  match: "expected" | "known" | null;
  /** Set if `serial` was not read exactly, even where `match` is null. The user must confirm it. */
  lookAlike: LookAlike | null;
}

function matchSerials(
  serials: string[],
  match: SerialCandidate["match"],
  readTexts: Set<string>,
  textsByKey: Map<string, string>,
): SerialCandidate[] {
  const exactMatches = serials
    .filter((serial) => readTexts.has(serial))
    .map((serial) => ({ serial, match, lookAlike: null }));
  const lookAlikeMatches = serials.flatMap((serial) => {
    const textAsRead = textsByKey.get(getLookAlikeKey(serial));
    if (textAsRead === undefined || readTexts.has(serial)) {
      return [];
    }
    const differingIndexes = findDifferingIndexes(serial, textAsRead);
    return [{ serial, match, lookAlike: { textAsRead, differingIndexes } }];
  });
  return [...exactMatches, ...lookAlikeMatches];
}

function findMatches(scoredTexts: ScoredText[], input: ScanInput): SerialCandidate[] {
  const expectedSerials = input.expectedSerial ? [normalizeSerial(input.expectedSerial)] : [];
  const knownSerials = (input.knownSerials ?? []).map(normalizeSerial);
  const readTexts = new Set(scoredTexts.map(({ text }) => text));
  // Text that is exactly one job's serial is never a misreading of another's.
  const jobSerials = new Set([...expectedSerials, ...knownSerials]);
  const textsByKey = new Map(
    [...readTexts]
      .filter((text) => !jobSerials.has(text))
      .map((text) => [getLookAlikeKey(text), text]),
  );
  return [
    ...matchSerials(expectedSerials, "expected", readTexts, textsByKey),
    ...matchSerials(knownSerials, "known", readTexts, textsByKey),
  ];
}

/** Offers "46260789" for a best text of "4626O789". A barcode is never misread. */
function suggestDigits(
  bestText: ScoredText | undefined,
  barcodeTexts: ScoredText[],
): SerialCandidate[] {
  if (!bestText || barcodeTexts.some(({ text }) => text === bestText.text)) {
    return [];
  }
  const textAsRead = bestText.text;
  const serial = replaceMisreadDigits(textAsRead);
  const differingIndexes = findDifferingIndexes(serial, textAsRead);
  return serial === textAsRead
    ? []
    : [{ serial, match: null, lookAlike: { textAsRead, differingIndexes } }];
}

/** Returns the serials that one frame may show: the expected one, known ones, then the rest by score. */
export function rankSerialCandidates(input: ScanInput): SerialCandidate[] {
  const barcodeTexts = findBarcodeCandidates(input.barcodes ?? []);
  const scoredTexts = [...barcodeTexts, ...findTextCandidates(input.lines)].sort(
    (first, second) => second.score - first.score,
  );
  const matches = findMatches(scoredTexts, input);
  const offeredTexts = scoredTexts.filter(({ isMatchOnly }) => !isMatchOnly);
  const unmatchedTexts = [
    ...matches.flatMap(({ lookAlike }) => lookAlike?.textAsRead ?? []),
    ...offeredTexts.map(({ text }) => text),
  ];
  const candidates = [
    ...(matches.length > 0 ? matches : suggestDigits(offeredTexts[0], barcodeTexts)),
    ...unmatchedTexts.map((serial) => ({ serial, match: null, lookAlike: null })),
  ];
  return candidates.filter(
    (candidate, index) =>
      candidates.findIndex(({ serial }) => serial === candidate.serial) === index,
  );
}
