import { buildApproveMutation } from "@meterway/domain";
import type { Report } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { Button, ConfirmSheet, useToast } from "../../../../shared/ui";
import type { ReviewEntry } from "../../selectors/reviewEntries";

interface BulkApprovalActionProps {
  unflaggedEntries: ReviewEntry[];
}

export function BulkApprovalAction({ unflaggedEntries }: BulkApprovalActionProps): ReactElement {
  const { t } = useTranslation("review");
  const { showToast } = useToast();
  const { submitMutations } = useCommands();
  const runCommand = useCommandRunner();
  const [isSaving, setIsSaving] = useState(false);
  // Records are immutable, so this leaves out a report that arrives or changes while the sheet is open.
  const [countedReports, setCountedReports] = useState<ReadonlySet<Report> | null>(null);
  const countedEntries = unflaggedEntries.filter(({ report }) => countedReports?.has(report));
  const count = countedEntries.length;

  async function approveCountedReports(): Promise<void> {
    const mutations = countedEntries.map(({ job }) => buildApproveMutation(job));
    setCountedReports(null);
    setIsSaving(true);
    if (await runCommand(() => submitMutations(mutations))) {
      showToast(t("bulkApproval.saved", { count }));
    }
    setIsSaving(false);
  }

  return (
    <>
      <Button
        icon="done-all"
        label={t("bulkApproval.open", { reportCount: unflaggedEntries.length })}
        loading={isSaving}
        onPress={() => setCountedReports(new Set(unflaggedEntries.map(({ report }) => report)))}
      />
      <ConfirmSheet
        visible={count > 0}
        title={t("bulkApproval.title", { count })}
        message={t("bulkApproval.message")}
        confirmLabel={t("bulkApproval.confirm", { count })}
        onConfirm={approveCountedReports}
        onClose={() => setCountedReports(null)}
      />
    </>
  );
}
