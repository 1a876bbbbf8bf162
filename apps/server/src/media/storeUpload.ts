import { existsSync } from "node:fs";
import { CodedError } from "@meterway/domain";
import type { Report, User } from "@meterway/domain";
import type { ServerContext } from "../context";
import type { Queryable } from "../db/pool";
import { runCompanyWrite } from "../records/runCompanyWrite";
import { markJobsChanged } from "../records/saveRecords";
import { reportsTable } from "../records/tables";
import { flushToDisk, getMediaPath, moveDurably } from "./mediaFiles";
import { insertMedia, selectMedia } from "./mediaQueries";
import type { MediaRow } from "./mediaQueries";

/** Only the author uploads, and only the files that the report lists, which also limits their count. */
async function getOwningReport(client: Queryable, user: User, media: MediaRow): Promise<Report> {
  const [report] = await reportsTable.selectByIds(client, user.companyId, [media.reportId]);
  if (!report) {
    throw new CodedError("not_found", `No report with id ${media.reportId} exists; push it first`);
  }
  if (report.authorId !== user.id) {
    throw new CodedError("forbidden", `Report ${report.id} has another author`);
  }
  const listName = media.kind === "photo" ? "photoIds" : "attachmentIds";
  if (!report[listName].includes(media.id)) {
    throw new CodedError(
      "invalid_reference",
      `${listName} of report ${report.id} lacks ${media.id}`,
    );
  }
  return report;
}

/** Stores the file at `uploadPath` durably. Repeating an upload changes nothing. */
export async function storeUpload(
  context: ServerContext,
  user: User,
  media: MediaRow,
  uploadPath: string,
): Promise<void> {
  const { companyId } = user;
  const report = await getOwningReport(context.pool, user, media);
  const mediaPath = getMediaPath(context.config.mediaDirectory, companyId, media.id);
  await flushToDisk(uploadPath);

  await runCompanyWrite(context, companyId, async (write) => {
    const [storedMedia] = await selectMedia(write.client, companyId, "id", [media.id]);
    if (storedMedia && storedMedia.reportId !== report.id) {
      throw new CodedError("forbidden", `Media ${media.id} belongs to another report`);
    }
    // After a restore, a row can exist without its file.
    if (!storedMedia || !existsSync(mediaPath)) {
      await moveDurably(uploadPath, mediaPath);
    }
    if (!storedMedia) {
      await insertMedia(write.client, companyId, media);
      await markJobsChanged(write, "id", [report.jobId]);
    }
  });
}
