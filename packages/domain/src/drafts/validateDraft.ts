import type { JobType } from "../records/job";
import { validateReport } from "../rules/reportValidation";
import type { ReportIssue } from "../rules/reportValidation";
import { buildReportContent, listFilledRows } from "./draftContent";
import type { ReportDraft } from "./reportDraft";

/** `readingIndex` refers to the draft's rows. `reading_invalid` means that the text is not a number. */
export interface DraftIssue extends Omit<ReportIssue, "code"> {
  code: ReportIssue["code"] | "reading_invalid";
}

function toDraftIssue(issue: ReportIssue, draft: ReportDraft): DraftIssue {
  const rows = issue.field === "installedReadings" ? draft.installedReadings : draft.readings;
  const row = listFilledRows(rows).find((_row, index) => index === issue.readingIndex);
  if (!row) {
    return issue;
  }
  return {
    code: row.isUnparsable ? "reading_invalid" : issue.code,
    field: issue.field,
    readingIndex: row.rowIndex,
  };
}

/** Returns what prevents closing `draft`, in the order of the editor's fields. */
export function validateDraft(draft: ReportDraft, jobType: JobType): DraftIssue[] {
  const report = { ...buildReportContent(draft, jobType), expectedSerial: draft.expectedSerial };
  return validateReport(report, jobType).map((issue) => toDraftIssue(issue, draft));
}
