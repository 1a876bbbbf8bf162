import { normalizeSerial } from "../rules/serialMatch";
import { SCORES, scoreShape } from "./scores";
import type { ScoredText } from "./scores";
import { findDinSerial, hasSerialFormat } from "./serialFormat";

/** Two characters of test setup, the maker's letter, a zero-padded serial, and five for the utility. */
const AEP_PATTERN = /^[A-Z0-9]{2}[A-Z](\d{9})[A-Z0-9 ]{5}$/;
/** `sn=…` in a URL or a list of fields, `"serial": "…"` in JSON, or GS1's `(21)…`. */
const NAMED_SERIAL_PATTERN =
  /(?:\b(?:S\/?N|SERIAL(?:[ _-]?(?:NO|NUMBER))?|METER(?:[ _-]?(?:ID|NO))?|MATRICOLA|SERIENNUMMER)"?\s*[=:]\s*"?|\(21\))([A-Z0-9-]+)/;
/** An EAN-13 code names the product, not the individual meter. */
const PRODUCT_CODE_PATTERN = /^\d{13}$/;
const URL_ORIGIN_PATTERN = /^HTTPS?:\/\/[^/?]+/;

/** The printed serial may have any number of the zeros; the shortest form is the one offered. */
function listAepSerials(paddedSerial: string): ScoredText[] {
  return [...paddedSerial]
    .map((_digit, index) => paddedSerial.slice(index))
    .filter((text) => Number(text) === Number(paddedSerial) && hasSerialFormat(text))
    .map((text, index, texts) => ({
      text,
      score: SCORES.namedInBarcode + scoreShape(text),
      isMatchOnly: index < texts.length - 1,
    }));
}

function scoreField(field: string): ScoredText {
  const text = findDinSerial(field) ?? field;
  const contextScore = PRODUCT_CODE_PATTERN.test(text) ? SCORES.productCode : SCORES.plainBarcode;
  return { text, score: scoreShape(text) + contextScore };
}

function scorePayload(payload: string): ScoredText[] {
  const paddedSerial = AEP_PATTERN.exec(payload)?.[1];
  const namedSerial = NAMED_SERIAL_PATTERN.exec(payload)?.[1];
  const fields = payload
    .replace(URL_ORIGIN_PATTERN, "")
    .split(/[^A-Z0-9 -]+/)
    .map(normalizeSerial);
  return [
    ...(paddedSerial ? listAepSerials(paddedSerial) : []),
    ...(namedSerial
      ? [{ text: namedSerial, score: scoreShape(namedSerial) + SCORES.namedInBarcode }]
      : []),
    ...fields.map(scoreField),
    ...fields.map((text) => ({ text, score: SCORES.otherMarking, isMatchOnly: true })),
  ];
}

export function findBarcodeCandidates(payloads: string[]): ScoredText[] {
  return payloads
    .flatMap((payload) => scorePayload(payload.toUpperCase()))
    .filter(({ text }) => hasSerialFormat(text));
}
