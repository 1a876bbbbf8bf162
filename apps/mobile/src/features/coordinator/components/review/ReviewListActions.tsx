import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../shared/ui";
import type { ReviewEntry } from "../../selectors/reviewEntries";
import { BulkApprovalAction } from "./BulkApprovalAction";

interface ReviewListActionsProps {
  /** The completed jobs that the list shows. */
  entries: ReviewEntry[];
  onStartReview: () => void;
}

export function ReviewListActions({
  entries,
  onStartReview,
}: ReviewListActionsProps): ReactElement {
  const { t } = useTranslation("review");
  const unflaggedEntries = entries.filter(({ tags }) => !tags.includes("flagged"));

  return unflaggedEntries.length > 0 ? (
    <BulkApprovalAction unflaggedEntries={unflaggedEntries} />
  ) : (
    <Button
      icon="fact-check"
      label={t("list.startReview", { count: entries.length })}
      onPress={onStartReview}
    />
  );
}
