import { CodedError, IMPORT_FIELDS, MAX_REGISTER_COUNT } from "@meterway/domain";
import type { ImportColumn, ImportField, ImportMapping } from "@meterway/domain";
import {
  ADDRESS_SEGMENTS,
  FIELD_HEADERS,
  FLAT_HEADERS,
  HOUSE_NUMBER_HEADERS,
  normalizeLabel,
  NUMBER_SUFFIX_HEADERS,
  REGISTER_NAMES,
  VAGUE_NUMBER_HEADERS,
} from "./headerNames";

/** A confirmed mapping by header text, so that it survives reordered columns. */
export type SavedMapping = Partial<Record<ImportField | "ignored", string[]>>;

/** "F1", "Lettura F1", "Index HP" and "Night reading" each name a register. A bare "Day" does not. */
const REGISTER_NAMES_BY_HEADER = new Map(
  REGISTER_NAMES.flatMap((name) =>
    ["", "index", ...FIELD_HEADERS.lastReading]
      .flatMap((label) => [label + normalizeLabel(name), normalizeLabel(name) + label])
      .filter((header) => header !== "day")
      .map((header) => [header, name] as const),
  ),
);

const KNOWN_HEADERS = new Set([
  ...Object.values(FIELD_HEADERS).flat(),
  ...ADDRESS_SEGMENTS.flat(2),
  ...REGISTER_NAMES_BY_HEADER.keys(),
]);

export function isKnownHeader(header: string): boolean {
  return KNOWN_HEADERS.has(normalizeLabel(header));
}

export function findRegisterName(header: string): string | undefined {
  return REGISTER_NAMES_BY_HEADER.get(normalizeLabel(header));
}

/** Returns the index in `ADDRESS_SEGMENTS`, or -1. */
export function findAddressSegmentIndex(header: string): number {
  const label = normalizeLabel(header);
  return ADDRESS_SEGMENTS.findIndex((parts) => parts.some((labels) => labels.includes(label)));
}

/** False for an address column that is known to hold another part, such as the number or the town. */
export function canHoldStreet(header: string): boolean {
  const numberHeaders = [...HOUSE_NUMBER_HEADERS, ...NUMBER_SUFFIX_HEADERS, ...FLAT_HEADERS];
  return findAddressSegmentIndex(header) <= 1 && !numberHeaders.includes(normalizeLabel(header));
}

/** Returns the column that has the earliest of `labels`, as a list of at most one. */
function findPreferredColumn(columns: ImportColumn[], labels: string[]): ImportColumn[] {
  const headers = columns.map(({ header }) => normalizeLabel(header));
  return labels.flatMap((label) => columns[headers.indexOf(label)] ?? []).slice(0, 1);
}

function findAddressColumns(columns: ImportColumn[]): ImportColumn[] {
  const [streetColumns = [], ...otherSegments] = ADDRESS_SEGMENTS.map((parts) =>
    parts.flatMap((labels) => findPreferredColumn(columns, labels)),
  );
  if (!streetColumns.some(({ header }) => canHoldStreet(header))) {
    return [];
  }
  const certainColumns = streetColumns.filter(
    ({ header }) => !VAGUE_NUMBER_HEADERS.includes(normalizeLabel(header)),
  );
  const hasHouseNumber = certainColumns.some(({ sampleValue }) =>
    /^\d|\d\W?\p{L}?(,|$)/u.test(sampleValue),
  );
  return [...(hasHouseNumber ? certainColumns : streetColumns), ...otherSegments.flat()];
}

function findFieldColumns(columns: ImportColumn[], field: ImportField): ImportColumn[] {
  if (field === "address") {
    return findAddressColumns(columns);
  }
  const registerColumns =
    field === "lastReading" ? columns.filter(({ header }) => findRegisterName(header)) : [];
  return registerColumns.length > 0
    ? registerColumns.slice(0, MAX_REGISTER_COUNT)
    : findPreferredColumn(columns, FIELD_HEADERS[field]);
}

function findSavedColumns(columns: ImportColumn[], savedHeaders: string[] = []): ImportColumn[] {
  return savedHeaders.flatMap(
    (savedHeader) =>
      columns.find(({ header }) => header.toLowerCase() === savedHeader.toLowerCase()) ?? [],
  );
}

/** Columns that `savedMapping` knows keep their earlier use; the others are matched by header. */
export function proposeMapping(columns: ImportColumn[], savedMapping: SavedMapping): ImportMapping {
  const hasSavedAddress =
    findSavedColumns(columns, savedMapping.address).length === savedMapping.address?.length;
  // A file without the saved address columns has another layout.
  const savedHeaders = hasSavedAddress ? savedMapping : {};
  const savedColumns = findSavedColumns(columns, Object.values(savedHeaders).flat());
  const newColumns = columns.filter((column) => !savedColumns.includes(column));

  const mapping: ImportMapping = {};
  for (const field of IMPORT_FIELDS) {
    const earlierColumns = findSavedColumns(columns, savedHeaders[field]);
    const fieldColumns =
      earlierColumns.length > 0 ? earlierColumns : findFieldColumns(newColumns, field);
    if (fieldColumns.length > 0) {
      mapping[field] = fieldColumns.map(({ index }) => index);
    }
  }
  return mapping;
}

export function getMappedColumns(columns: ImportColumn[], indexes: number[] = []): ImportColumn[] {
  return indexes.flatMap((index) => columns[index] ?? []);
}

function listHeaders(columns: ImportColumn[]): string[] {
  return [...new Set(columns.map(({ header }) => header))].filter((header) => header !== "");
}

export function toSavedMapping(columns: ImportColumn[], mapping: ImportMapping): SavedMapping {
  const mappedIndexes = Object.values(mapping).flat();
  const savedMapping: SavedMapping = {
    ignored: listHeaders(columns.filter(({ index }) => !mappedIndexes.includes(index))),
  };
  for (const field of IMPORT_FIELDS) {
    savedMapping[field] = listHeaders(getMappedColumns(columns, mapping[field]));
  }
  return savedMapping;
}

export function assertColumnsExist(columns: ImportColumn[], mapping: ImportMapping): void {
  const missingIndex = Object.values(mapping)
    .flat()
    .find((index) => index >= columns.length);
  if (missingIndex !== undefined) {
    throw new CodedError(
      "invalid_request",
      `importOptions.mapping names column index ${missingIndex}; the sheet has ${columns.length} columns`,
    );
  }
}
