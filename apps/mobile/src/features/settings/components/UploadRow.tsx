import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MediaImage } from "../../../connected/media/MediaImage";
import { useAppSelector, useCommands } from "../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../shared/format";
import { radius, sizes } from "../../../shared/theme";
import { IconTile } from "../../../shared/ui";
import { selectOutboxItems, selectReportById, selectUploadState } from "../../../store";
import type { MediaUpload, RootState } from "../../../store";
import { QueueRow } from "./QueueRow";
import { RejectionActions } from "./RejectionActions";
import type { DiscardRequest } from "./RejectionActions";

interface UploadRowProps {
  upload: MediaUpload;
  onDiscard: (request: DiscardRequest) => void;
}

/** A rejected report is not among the records, so its photos are listed only in its outbox item. */
function selectPhotoIds(state: RootState, reportId: string): string[] {
  const item = selectOutboxItems(state).find(({ entityId }) => entityId === reportId);
  const report = item?.entity === "report" ? item.payload : selectReportById(state, reportId);
  return report?.photoIds ?? [];
}

export function UploadRow({ upload, onDiscard }: UploadRowProps): ReactElement {
  const { t } = useTranslation("sync");
  const { formatByteSize } = useFormatters();
  const { discardUpload } = useCommands();
  const isSending = useAppSelector((state) => selectUploadState(state, upload) === "uploading");
  const photoIndex = useAppSelector((state) =>
    selectPhotoIds(state, upload.reportId).indexOf(upload.id),
  );
  const isPhoto = upload.kind === "photo";
  const title = isPhoto ? t("photo", { number: photoIndex + 1 }) : upload.name;

  function requestDiscard(): void {
    const message = t("discard.message", { name: joinDetails(title, upload.subject) });
    onDiscard({ message, discardEntry: () => discardUpload(upload.id) });
  }

  return (
    <QueueRow
      title={title}
      subject={upload.subject}
      detail={formatByteSize(upload.bytes)}
      retryState={upload}
      isSending={isSending}
      leading={
        isPhoto ? (
          <MediaImage mediaId={upload.id} style={styles.thumbnail} />
        ) : (
          <IconTile icon="attach-file" tone="neutral" />
        )
      }
      rejectionActions={<RejectionActions entryId={upload.id} onDiscard={requestDiscard} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.tile, height: sizes.tile, borderRadius: radius.tile },
});
