import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { useAppNavigation } from "../../../shared/navigation";
import { IconButton, IconTile, ListRow } from "../../../shared/ui";
import { selectCurrentUser, selectRecord, selectSiteById } from "../../../store";
import type { DiscardRequest } from "./RejectionActions";

interface DraftRowProps {
  jobId: string;
  onDiscard: (request: DiscardRequest) => void;
}

export function DraftRow({ jobId, onDiscard }: DraftRowProps): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useAppNavigation();
  const { discardDraft } = useCommands();
  const { role } = useAppSelector(selectCurrentUser);
  const site = useAppSelector((state) =>
    selectSiteById(state, selectRecord(state, "job", jobId)?.siteId),
  );
  const title = site?.address ?? t("item.report");
  const icon = <IconTile icon="edit-note" tone="neutral" />;

  // A change of role keeps the drafts, but the office's roles have no Report Editor.
  if (role !== "technician") {
    const request = {
      message: t("discard.reportMessage", { name: title }),
      discardEntry: () => discardDraft(jobId),
    };
    return (
      <ListRow
        title={title}
        subtitle={t("draftRoleHint")}
        leading={icon}
        trailing={
          <IconButton
            icon="delete-outline"
            variant="plain"
            label={t("discard.action")}
            onPress={() => onDiscard(request)}
          />
        }
      />
    );
  }
  return (
    <ListRow
      chevron
      title={title}
      subtitle={t("draftHint")}
      leading={icon}
      onPress={() => navigation.navigate("ReportEditor", { jobId })}
    />
  );
}
