import {
  OTHER_MARKING_PATTERNS,
  SERIAL_LABEL_PATTERN,
  UNIT_LINE_PATTERN,
} from "./faceplatePatterns";
import { SCORES, scoreShape } from "./scores";
import type { ScoredText } from "./scores";
import { MAX_SERIAL_LENGTH, findDinSerial, getLookAlikeKey, hasSerialFormat } from "./serialFormat";

/** Splits a line into words, decimal numbers, printed groups and single symbols. */
const TOKEN_PATTERN = /\d+[.,]\d+|[A-ZÀ-Ž0-9]+(?:-[A-ZÀ-Ž0-9]+)*|\S/g;
/** A serial's printed group has a digit, or at most three letters. */
const GROUP_PATTERN = /^(?:[A-Z-]*\d[A-Z0-9-]*|[A-Z]{1,3})$/;
/** Serials are printed in capitals, so "Nro5908" and "1013Anno" have lost a space. "dm3" has not. */
const WORD_NUMBER_BOUNDARY_PATTERN = /(?<=[a-z]{2})(?<!dm)(?=\d)|(?<=\d)(?=[A-Z][a-z]{2})/g;
const YEAR_PATTERN = /^(?:19[5-9]|20[0-4])\d$/;
const COMPLETE_NUMBER_PATTERN = /\d{8}|[\w-]{3}\d{6}/;
const TOLL_FREE_PREFIX_PATTERN = /^1? ?800 /;
const THOUSANDS_GROUP_LENGTH = 3;
const REGULAR_GROUP_LENGTH = 4;
const SEPARATOR = " | ";

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns each sequence of adjacent groups. A word or symbol ends a sequence. */
function listGroupSequences(text: string): string[][] {
  return splitTokens(text)
    .map((token) => (GROUP_PATTERN.test(token) ? token : SEPARATOR))
    .join(" ")
    .split(SEPARATOR)
    .map(splitTokens)
    .filter((groups) => groups.length > 0);
}

/** Drops what is printed beside a serial: the owner's initials in "SWM 601399", or a year. */
function selectSerialGroups(groups: string[]): string[] {
  // A number like a year is part of "0050 2019", but not of "46260789 2019" or "46 260 789 2019".
  const canHaveYear =
    groups.some(hasSerialFormat) ||
    groups.filter((group) => group.length === THOUSANDS_GROUP_LENGTH).length > 1;
  const isSerialPart = groups.map(
    (group) => /\d/.test(group) && !(canHaveYear && YEAR_PATTERN.test(group)),
  );
  return groups.slice(isSerialPart.indexOf(true), isSerialPart.lastIndexOf(true) + 1);
}

/** Joins `groups`, unless one is a complete number or several could each be a serial. */
function joinGroups(groups: string[]): string[] {
  const joinedText = groups.join("");
  const dinSerial = findDinSerial(joinedText);
  if (dinSerial) {
    return [dinSerial];
  }
  // Groups of four that lost one space, as in "E0035 74401007 2851".
  const isRegular =
    groups.length > 2 &&
    groups.slice(1).every((group) => group.length % REGULAR_GROUP_LENGTH === 0);
  const longGroups = groups.filter(hasSerialFormat);
  const areSeparate =
    longGroups.length > 1 || longGroups.some((group) => COMPLETE_NUMBER_PATTERN.test(group));
  return areSeparate && !isRegular ? longGroups : [joinedText];
}

/**
 * Both usually start with 0. A phone number may also be toll-free, and a dial may show one digit
 * per wheel, or its unit on the next line.
 */
function isLikeDialOrPhoneNumber(groups: string[], isBeforeUnit: boolean): boolean {
  const digits = getLookAlikeKey(groups.join(""));
  const isTollFree = TOLL_FREE_PREFIX_PATTERN.test(getLookAlikeKey(groups.join(" ")));
  const hasSeparateDigits = groups.every((group) => group.length === 1);
  return (
    /^\d{1,11}$/.test(digits) &&
    (digits.startsWith("0") || isTollFree || hasSeparateDigits || isBeforeUnit)
  );
}

function scoreGroups(
  groups: string[],
  context: { isLabelled: boolean; isBeforeUnit: boolean },
): ScoredText[] {
  const serialGroups = selectSerialGroups(groups);
  const dialScore = isLikeDialOrPhoneNumber(serialGroups, context.isBeforeUnit)
    ? SCORES.dialOrPhoneNumber
    : 0;
  const contextScore = context.isLabelled ? SCORES.afterSerialLabel : dialScore;

  const preferredTexts = joinGroups(serialGroups);
  return [...preferredTexts, groups.join(""), ...groups.filter(hasSerialFormat)].map((text) => ({
    text,
    score:
      scoreShape(text) +
      contextScore +
      (preferredTexts.includes(text) ? 0 : SCORES.alternativeGrouping),
  }));
}

function splitAtSerialLabels(line: string): string[] {
  return OTHER_MARKING_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, SEPARATOR),
    line,
  ).split(SERIAL_LABEL_PATTERN);
}

function endsWithSerialLabel(line: string): boolean {
  const parts = splitAtSerialLabels(line);
  return parts.length > 1 && parts[parts.length - 1] === "";
}

function scoreLine(line: string, previousLine = "", nextLine = ""): ScoredText[] {
  const isBeforeUnit = UNIT_LINE_PATTERN.test(nextLine);
  return splitAtSerialLabels(line).flatMap((part, partIndex) => {
    const isAfterLabel = partIndex > 0 || endsWithSerialLabel(previousLine);
    return listGroupSequences(part).flatMap((groups, index) =>
      scoreGroups(groups, { isLabelled: isAfterLabel && index === 0, isBeforeUnit }),
    );
  });
}

/** Keeps every token available at the lowest rank, in case a pattern removed the real serial. */
function scoreTokens(line: string): ScoredText[] {
  return splitTokens(line).map((text) => ({ text, score: scoreShape(text) + SCORES.otherMarking }));
}

/** Joins adjacent tokens in every way, so that a known serial is found however it is grouped. */
function listFragments(lines: string[]): ScoredText[] {
  const tokens = lines.join(" ").match(/[A-Z0-9]+(?:-[A-Z0-9]+)*/g) ?? [];
  return tokens.flatMap((_token, startIndex) => {
    const nextTokens = tokens.slice(startIndex, startIndex + MAX_SERIAL_LENGTH);
    return nextTokens.map((_nextToken, index) => ({
      text: nextTokens.slice(0, index + 1).join(""),
      score: SCORES.otherMarking,
      isMatchOnly: true,
    }));
  });
}

export function findTextCandidates(recognizedLines: string[]): ScoredText[] {
  const lines = recognizedLines.map((line) =>
    line
      .trim()
      .replace(WORD_NUMBER_BOUNDARY_PATTERN, " ")
      .toUpperCase()
      .replace(/[‐-—−]/g, "-"),
  );
  return [
    ...lines.flatMap((line, index) => scoreLine(line, lines[index - 1], lines[index + 1])),
    ...lines.flatMap(scoreTokens),
    ...listFragments(lines),
  ].filter(({ text }) => hasSerialFormat(text));
}
