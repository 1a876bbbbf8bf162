import { MAX_ATTACHMENT_COUNT, MAX_MEDIA_BYTES } from "@meterway/domain";
import type { DraftMedia, ReportDraft } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentRow } from "../../../../connected/media/AttachmentRow";
import { useSubmission } from "../../../../connected/requests/useSubmission";
import { useServices } from "../../../../platform/ServicesProvider";
import { useFormatters } from "../../../../shared/format";
import { AppText, Banner, Button, Card } from "../../../../shared/ui";
import { useDraftMedia } from "../../hooks/report/useDraftMedia";
import { RemoveMediaSheet } from "./RemoveMediaSheet";

interface AttachmentsCardProps {
  draft: ReportDraft;
}

export function AttachmentsCard({ draft }: AttachmentsCardProps): ReactElement {
  const { t } = useTranslation("report");
  const { formatByteSize } = useFormatters();
  const { documentPicker } = useServices();
  const { media: attachments, addFile } = useDraftMedia(draft, "file");
  const { runCommand, errorCode, errorMessage } = useSubmission();
  const [fileToRemove, setFileToRemove] = useState<DraftMedia | null>(null);
  const countText = t("mediaCount", { used: attachments.length, maximum: MAX_ATTACHMENT_COUNT });
  const refusal =
    errorCode === "file_too_large"
      ? t("attachments.tooLarge", { size: formatByteSize(MAX_MEDIA_BYTES) })
      : errorMessage;

  async function pickAttachment(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (file) {
      await addFile(file);
    }
  }

  return (
    <Card
      title={t("attachments.title")}
      trailing={<AppText variant="secondary">{countText}</AppText>}
    >
      {attachments.map((file) => (
        <AttachmentRow
          key={file.id}
          media={{ id: file.id, file }}
          onRemove={() => setFileToRemove(file)}
        />
      ))}
      {refusal !== null && <Banner tone="error" message={refusal} />}
      {attachments.length < MAX_ATTACHMENT_COUNT ? (
        <Button
          variant="tonal"
          icon="attach-file"
          label={t("attachments.add")}
          onPress={() => runCommand(pickAttachment)}
        />
      ) : (
        <AppText variant="secondary">
          {t("attachments.full", { maximum: MAX_ATTACHMENT_COUNT })}
        </AppText>
      )}
      {fileToRemove && (
        <RemoveMediaSheet
          jobId={draft.jobId}
          media={fileToRemove}
          onClose={() => setFileToRemove(null)}
        />
      )}
    </Card>
  );
}
