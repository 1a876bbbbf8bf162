import { CodedError, getCalendarDate, getSyncScope, isJobInScope } from "@meterway/domain";
import type { Media } from "@meterway/domain";
import type { Request } from "express";
import { ACCESS_POLICIES, authenticateToken, getBearerToken } from "../auth/authentication";
import type { Caller } from "../auth/sessionQueries";
import type { ServerContext } from "../context";
import { jobsTable, reportsTable } from "../records/tables";
import { verifyMediaLink } from "./mediaLinks";
import { selectMedia } from "./mediaQueries";

export type CompanyMedia = Media & { companyId: string };

async function getMedia(
  context: ServerContext,
  companyId: string,
  id: string,
): Promise<CompanyMedia> {
  const [media] = await selectMedia(context.pool, companyId, "id", [id]);
  if (!media) {
    throw new CodedError("not_found", `No media with id ${id} has been received`);
  }
  return { ...media, companyId };
}

/** The office reads every file. A technician reads their own, and those of the jobs in their scope. */
async function canReadMedia(
  context: ServerContext,
  caller: Caller,
  media: Media,
): Promise<boolean> {
  const { user, timeZone } = caller;
  const scope = getSyncScope(user, getCalendarDate(context.getNow(), timeZone));
  if (scope.kind === "office") {
    return true;
  }
  const reports = await reportsTable.selectByIds(context.pool, user.companyId, [media.reportId]);
  if (reports.some(({ authorId }) => authorId === user.id)) {
    return true;
  }
  const jobIds = reports.map(({ jobId }) => jobId);
  const jobs = await jobsTable.selectByIds(context.pool, user.companyId, jobIds);
  return jobs.some((job) => isJobInScope(job, "open", scope));
}

/** Returns the file's record if the request's link signature or bearer token grants it. */
export async function getReadableMedia(
  context: ServerContext,
  request: Request,
  mediaId: string,
): Promise<CompanyMedia> {
  if ("signature" in request.query) {
    const { companyId } = verifyMediaLink(context, mediaId, request.query);
    return getMedia(context, companyId, mediaId);
  }
  const accessToken = getBearerToken(request);
  const caller = await authenticateToken(context, accessToken, ACCESS_POLICIES.activeUser);
  const media = await getMedia(context, caller.user.companyId, mediaId);
  if (!(await canReadMedia(context, caller, media))) {
    throw new CodedError("forbidden", `Media ${mediaId} is outside the technician's scope`);
  }
  return media;
}
