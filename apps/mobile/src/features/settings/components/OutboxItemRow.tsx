import type { JobStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommands } from "../../../connected/runtime";
import { getErrorCode } from "../../../shared/api";
import { joinDetails, useFormatters } from "../../../shared/format";
import { useAppNavigation } from "../../../shared/navigation";
import { IconTile, useToast } from "../../../shared/ui";
import type { SyncItem } from "../../../store";
import { QueueRow } from "./QueueRow";
import { RejectionActions } from "./RejectionActions";
import type { DiscardRequest } from "./RejectionActions";

const ITEM_ICONS = {
  report: "description",
  start: "play-arrow",
  approval: "done-all",
  reopening: "replay",
  deletion: "delete-outline",
  job: "event",
  meterPosition: "my-location",
  site: "place",
  contract: "work",
  crew: "groups",
  user: "person",
} as const;

type ItemKind = keyof typeof ITEM_ICONS;

const TRANSITION_KINDS: Partial<Record<JobStatus, ItemKind>> = {
  in_progress: "start",
  approved: "approval",
  reopened: "reopening",
};

function getItemKind({ entity, op, payload }: SyncItem): ItemKind {
  if (op === "delete") {
    return "deletion";
  }
  if (entity === "job" && payload.status) {
    return TRANSITION_KINDS[payload.status] ?? entity;
  }
  return entity === "site" && payload.precision === "exact" ? "meterPosition" : entity;
}

interface OutboxItemRowProps {
  item: SyncItem;
  onDiscard: (request: DiscardRequest) => void;
}

export function OutboxItemRow({ item, onDiscard }: OutboxItemRowProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { discardItem, editRejectedReport } = useCommands();
  const kind = getItemKind(item);
  const title = t(`item.${kind}`);

  async function editReport(jobId: string): Promise<void> {
    try {
      await editRejectedReport(item.id);
      navigation.navigate("ReportEditor", { jobId });
    } catch (error) {
      const code = getErrorCode(error);
      showToast(code === "report_locked" ? t("newerDraft") : t(`common:errors.${code}`));
    }
  }

  function requestDiscard(): void {
    const name = joinDetails(title, item.subject);
    const message = t(kind === "report" ? "discard.reportMessage" : "discard.message", { name });
    onDiscard({ message, discardEntry: () => discardItem(item.id) });
  }

  return (
    <QueueRow
      title={title}
      subject={item.subject}
      detail={formatTime(item.queuedAt)}
      retryState={item}
      leading={<IconTile icon={ITEM_ICONS[kind]} tone="neutral" />}
      rejectionActions={
        <RejectionActions
          entryId={item.id}
          onEdit={item.entity === "report" ? () => editReport(item.payload.jobId) : undefined}
          onDiscard={requestDiscard}
        />
      }
    />
  );
}
