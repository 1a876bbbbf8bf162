import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../platform/ServicesProvider";
import { useFormatters } from "../../shared/format";
import { IconButton, IconTile, ListRow, Row, usePressGuard } from "../../shared/ui";
import type { PressHandler } from "../../shared/ui";
import type { ReportMedia } from "../../store";
import { useCommandRunner } from "../requests/useCommandRunner";
import { useCommands } from "../runtime";

interface AttachmentRowProps {
  /** For a draft's file: `{ id: draftMedia.id, file: draftMedia }`. */
  media: Pick<ReportMedia, "id" | "file">;
  onRemove?: PressHandler;
}

/** A row inside a card. It opens the file through the share sheet. */
export function AttachmentRow({ media: { id, file }, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation("media");
  const { formatByteSize } = useFormatters();
  const { shareSheet } = useServices();
  const { copyMediaFile } = useCommands();
  const runCommand = useCommandRunner();
  const { isPending, handlePress } = usePressGuard(
    () =>
      file &&
      runCommand(async () => {
        const uri = await copyMediaFile(id, file.name);
        await shareSheet.shareFile({ uri, name: file.name, mime: file.mime });
      }),
  );

  if (!file) {
    return (
      <ListRow
        variant="plain"
        leading={<IconTile icon="hourglass-empty" tone="warning" />}
        title={t("attachment.missingTitle")}
        subtitle={t("attachment.missingMessage")}
      />
    );
  }
  return (
    <Row>
      <ListRow
        variant="plain"
        leading={<IconTile icon={isPending ? "downloading" : "description"} tone="primary" />}
        title={file.name}
        titleLineCount={2}
        subtitle={isPending ? t("attachment.opening") : formatByteSize(file.bytes)}
        chevron={!onRemove}
        onPress={handlePress}
        style={styles.file}
      />
      {onRemove && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("attachment.remove", { name: file.name })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  file: { flex: 1 },
});
