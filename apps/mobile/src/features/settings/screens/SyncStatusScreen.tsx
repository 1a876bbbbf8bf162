import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../connected/requests/useCommandRunner";
import { useAppSelector } from "../../../connected/runtime";
import {
  Card,
  Chip,
  ConfirmSheet,
  EmptyState,
  HeaderCard,
  ItemList,
  Screen,
  SectionLabel,
  StackHeader,
  useHasTabBar,
} from "../../../shared/ui";
import { selectConnection } from "../../../store";
import { DraftRow } from "../components/DraftRow";
import { NoticeHeader } from "../components/NoticeHeader";
import { NoticeRow } from "../components/NoticeRow";
import { OutboxItemRow } from "../components/OutboxItemRow";
import type { DiscardRequest } from "../components/RejectionActions";
import { SyncSummary } from "../components/SyncSummary";
import { UploadRow } from "../components/UploadRow";
import { useLastSyncLabel } from "../hooks/useLastSyncLabel";
import { selectSyncEntries } from "../selectors/syncEntries";
import type { SyncEntry } from "../selectors/syncEntries";

/** A technician's tab, and a stack screen for every role. */
export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const isTab = useHasTabBar();
  const lastSyncLabel = useLastSyncLabel();
  const runCommand = useCommandRunner();
  const entries = useAppSelector(selectSyncEntries);
  const connection = useAppSelector(selectConnection);
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(null);

  const connectionChip = {
    unknown: null,
    online: <Chip label={t("online")} tone="success" icon="cloud-done" />,
    offline: <Chip label={t("common:offline.label")} icon="cloud-off" />,
  }[connection];

  function renderEntry({ item: entry }: { item: SyncEntry }): ReactElement {
    switch (entry.kind) {
      case "section":
        return entry.name === "notices" ? (
          <NoticeHeader />
        ) : (
          <SectionLabel>{t(`sections.${entry.name}`)}</SectionLabel>
        );
      case "item":
        return <OutboxItemRow item={entry.item} onDiscard={setDiscardRequest} />;
      case "upload":
        return <UploadRow upload={entry.upload} onDiscard={setDiscardRequest} />;
      case "draft":
        return <DraftRow jobId={entry.draft.jobId} onDiscard={setDiscardRequest} />;
      case "notice":
        return <NoticeRow notice={entry.notice} />;
    }
  }

  return (
    <Screen
      body="fixed"
      header={
        !isTab && (
          <StackHeader title={t("title")} subtitle={lastSyncLabel} trailing={connectionChip} />
        )
      }
    >
      <ItemList
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderEntry}
        ListHeaderComponent={
          isTab ? (
            <HeaderCard eyebrow={lastSyncLabel} title={t("title")} actions={connectionChip}>
              <SyncSummary />
            </HeaderCard>
          ) : (
            <Card>
              <SyncSummary />
            </Card>
          )
        }
        ListEmptyComponent={
          <EmptyState icon="cloud-done" title={t("emptyTitle")} message={t("emptyMessage")} />
        }
      />
      {discardRequest && (
        <ConfirmSheet
          visible
          variant="workLoss"
          title={t("discard.title")}
          message={discardRequest.message}
          confirmLabel={t("discard.confirm")}
          cancelLabel={t("discard.keep")}
          onConfirm={() => {
            setDiscardRequest(null);
            return runCommand(discardRequest.discardEntry);
          }}
          onClose={() => setDiscardRequest(null)}
        />
      )}
    </Screen>
  );
}
