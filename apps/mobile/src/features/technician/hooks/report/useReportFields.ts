import { MAX_READING_VALUE, validateDraft } from "@meterway/domain";
import type { DraftIssue, JobType, ReportDraft } from "@meterway/domain";
import { useEffect, useRef, useState } from "react";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { FieldHandle } from "../../../../shared/ui";

type FieldPath = Omit<DraftIssue, "code">;

export interface FieldBinding {
  ref: Ref<FieldHandle>;
  error: string | undefined;
}

export interface ReportFields {
  bindField: (path: FieldPath) => FieldBinding;
  /** Takes effect after the next render, when errors have their space and a sheet has closed. */
  focusField: (path: FieldPath) => void;
  /** Returns whether the draft is valid. If not, shows the errors and focuses the first. */
  validateFields: () => boolean;
}

/** An issue of a whole list of readings is shown at its first row. */
function getFieldKey({ field, readingIndex = 0 }: FieldPath): string {
  return `${field}.${readingIndex}`;
}

export function useReportFields(draft: ReportDraft, jobType: JobType): ReportFields {
  const { t } = useTranslation("report");
  const handlesRef = useRef(new Map<string, FieldHandle | null>());
  const [focusRequest, setFocusRequest] = useState<FieldPath | null>(null);
  const [areIssuesShown, setAreIssuesShown] = useState(false);
  const shownIssues = areIssuesShown ? validateDraft(draft, jobType) : [];

  useEffect(() => {
    if (focusRequest) {
      handlesRef.current.get(getFieldKey(focusRequest))?.focus();
    }
  }, [focusRequest]);

  function bindField(path: FieldPath): FieldBinding {
    const key = getFieldKey(path);
    const issue = shownIssues.find((candidate) => getFieldKey(candidate) === key);
    return {
      ref: (handle) => void handlesRef.current.set(key, handle),
      error: issue && t(`issues.${issue.code}`, { maximum: MAX_READING_VALUE }),
    };
  }

  function validateFields(): boolean {
    const [firstIssue] = validateDraft(draft, jobType);
    if (firstIssue) {
      setAreIssuesShown(true);
      setFocusRequest(firstIssue);
    }
    return !firstIssue;
  }

  return { bindField, focusField: setFocusRequest, validateFields };
}
