import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { addDays } from "date-fns/addDays";
import { getUnixTime } from "date-fns/getUnixTime";
import type { PoolClient } from "pg";
import type { ServerContext } from "../context";
import { readSnapshot } from "../db/transactions";
import { buildMediaLink, MEDIA_LINK_DAYS } from "../media/mediaLinks";
import { buildExportColumns } from "./exportColumns";
import { fetchExportRows, measureExport } from "./exportQueries";
import type { ExportRequest } from "./exportQueries";
import { BYTE_ORDER_MARK, formatCsv } from "./formatCsv";

async function* generateCsvChunks(
  context: ServerContext,
  client: PoolClient,
  request: ExportRequest,
): AsyncGenerator<string> {
  const { companyId } = request.contract;
  const expires = getUnixTime(addDays(context.getNow(), MEDIA_LINK_DAYS));
  const columns = buildExportColumns(await measureExport(client, request), (mediaId) =>
    buildMediaLink(context, { companyId, mediaId, expires }),
  );

  yield BYTE_ORDER_MARK + formatCsv([columns.map(({ header }) => header)], request.separator);
  for await (const rows of fetchExportRows(client, request)) {
    const cells = rows.map((row) => columns.map((column) => column.getCell(row)));
    yield formatCsv(cells, request.separator);
  }
}

/** Streams the CSV to `output`, holding one batch of rows in memory at a time. */
export function writeExport(
  context: ServerContext,
  request: ExportRequest,
  output: Writable,
): Promise<void> {
  return readSnapshot(context.pool, (client) =>
    pipeline(generateCsvChunks(context, client, request), output),
  );
}
