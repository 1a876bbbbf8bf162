import type { Reading } from "@meterway/domain";
import type { ExportRow, ExportSize } from "./exportQueries";
import type { CsvCell } from "./formatCsv";

export interface ExportColumn {
  header: string;
  getCell: (row: ExportRow) => CsvCell;
}

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

function repeatColumns(
  count: number,
  buildColumns: (index: number) => ExportColumn[],
): ExportColumn[] {
  return Array.from({ length: count }, (_value, index) => buildColumns(index)).flat();
}

function buildReadingColumns(
  count: number,
  headers: Record<keyof Reading, string>,
  getReadings: (row: ExportRow) => Reading[] | null | undefined,
): ExportColumn[] {
  return repeatColumns(count, (index) =>
    (["register", "value", "unit"] as const).map((field) => ({
      header: `${headers[field]} ${index + 1}`,
      getCell: (row) => getReadings(row)?.[index]?.[field],
    })),
  );
}

export function buildExportColumns(
  size: ExportSize,
  buildLink: (mediaId: string) => string,
): ExportColumn[] {
  function buildLinkColumns(
    count: number,
    header: string,
    field: "photoIds" | "attachmentIds",
  ): ExportColumn[] {
    return repeatColumns(count, (index) => [
      {
        header: `${header} ${index + 1}`,
        getCell: (row) => {
          const mediaId = row[field]?.[index];
          return mediaId && buildLink(mediaId);
        },
      },
    ]);
  }

  return [
    { header: "Client reference", getCell: (row) => row.clientReference },
    { header: "Supply point", getCell: (row) => row.supplyPointId },
    { header: "Address", getCell: (row) => row.address },
    { header: "Type", getCell: (row) => row.type },
    { header: "Status", getCell: (row) => row.status },
    { header: "Outcome", getCell: (row) => row.outcome },
    { header: "No access reason", getCell: (row) => row.noAccessReason },
    { header: "Technician", getCell: (row) => row.technicianName },
    { header: "Planned date", getCell: (row) => ({ date: row.plannedDate }) },
    { header: "Closed at", getCell: (row) => ({ date: row.localClosedAt }) },
    { header: "Expected serial", getCell: (row) => row.expectedSerial },
    { header: "Scanned serial", getCell: (row) => row.scannedSerial },
    { header: "Installed serial", getCell: (row) => row.installedMeter?.serial },
    ...buildReadingColumns(
      size.readingCount,
      { register: "Register", value: "Reading", unit: "Unit" },
      (row) => row.readings,
    ),
    ...buildReadingColumns(
      size.installedReadingCount,
      { register: "Installed register", value: "Installed reading", unit: "Installed unit" },
      (row) => row.installedMeter?.readings,
    ),
    { header: "Flags", getCell: (row) => row.reviewFlags?.join(" ") },
    { header: "Notes", getCell: (row) => row.notes },
    { header: "Latitude", getCell: (row) => roundCoordinate(row.lat) },
    { header: "Longitude", getCell: (row) => roundCoordinate(row.lng) },
    ...buildLinkColumns(size.photoCount, "Photo link", "photoIds"),
    ...buildLinkColumns(size.attachmentCount, "Attachment link", "attachmentIds"),
  ];
}
