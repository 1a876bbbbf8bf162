import { REVIEW_FLAGS } from "../records/report";
import type { Report } from "../records/report";

/** The stored review flags, and `photos_missing`, which clears when the uploads arrive. */
export const REPORT_FLAGS = [...REVIEW_FLAGS, "photos_missing"] as const;

export type ReportFlag = (typeof REPORT_FLAGS)[number];

export function listReportFlags(
  report: Pick<Report, "reviewFlags" | "photoIds">,
  receivedMediaIds: Pick<ReadonlySet<string>, "has">,
): ReportFlag[] {
  const hasAllPhotos = report.photoIds.every((photoId) => receivedMediaIds.has(photoId));
  return hasAllPhotos ? report.reviewFlags : [...report.reviewFlags, "photos_missing"];
}
