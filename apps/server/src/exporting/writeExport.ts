import { Readable } from "node:stream";
import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { addDays } from "date-fns/addDays";
import { getUnixTime } from "date-fns/getUnixTime";
import type { PoolClient } from "pg";
import type { ServerContext } from "../context";
import { readSnapshot } from "../db/transactions";
import { buildMediaLink, MEDIA_LINK_DAYS } from "../media/mediaLinks";
import { buildExportColumns } from "./exportColumns";
import { fetchExportRows, openExportCursor } from "./exportQueries";
import type { ExportRequest, ExportRow, ExportSize } from "./exportQueries";
import { BYTE_ORDER_MARK, formatCsv } from "./formatCsv";

/** Every row carries the size. An export always has the columns of one reading and one photo. */
function getExportSize(row: ExportRow | undefined): ExportSize {
  return {
    readingCount: Math.max(row?.readingCount ?? 0, 1),
    installedReadingCount: row?.installedReadingCount ?? 0,
    photoCount: Math.max(row?.photoCount ?? 0, 1),
    attachmentCount: row?.attachmentCount ?? 0,
  };
}

async function* generateCsvChunks(
  context: ServerContext,
  client: PoolClient,
  request: ExportRequest,
  firstRows: ExportRow[],
): AsyncGenerator<string> {
  const { companyId } = request.contract;
  const expires = getUnixTime(addDays(context.getNow(), MEDIA_LINK_DAYS));
  const columns = buildExportColumns(getExportSize(firstRows[0]), (mediaId) =>
    buildMediaLink(context, { companyId, mediaId, expires }),
  );

  yield BYTE_ORDER_MARK + formatCsv([columns.map(({ header }) => header)], request);
  for (let rows = firstRows; rows.length > 0; rows = await fetchExportRows(client)) {
    const cells = rows.map((row) => columns.map((column) => column.getCell(row)));
    yield formatCsv(cells, request);
  }
}

/** Streams the CSV to `output`. The next batch of rows is prepared while one is being sent. */
export function writeExport(
  context: ServerContext,
  request: ExportRequest,
  output: Writable,
): Promise<void> {
  return readSnapshot(context.pool, async (client) => {
    await openExportCursor(client, request);
    // The query runs before `output` is touched, so that its failure can still be answered.
    const firstRows = await fetchExportRows(client);
    await pipeline(Readable.from(generateCsvChunks(context, client, request, firstRows)), output);
  });
}
