import type { DraftMedia } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MediaImage } from "../../../../connected/media/MediaImage";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useCommands } from "../../../../connected/runtime";
import { radius } from "../../../../shared/theme";
import { ConfirmSheet } from "../../../../shared/ui";

interface RemoveMediaSheetProps {
  jobId: string;
  media: DraftMedia;
  onClose: () => void;
}

export function RemoveMediaSheet({ jobId, media, onClose }: RemoveMediaSheetProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const { removeDraftMedia } = useCommands();
  const runCommand = useCommandRunner();

  return (
    <ConfirmSheet
      visible
      variant="destructive"
      title={t(`removal.${media.kind}.title`)}
      message={t(`removal.${media.kind}.message`, { name: media.name })}
      confirmLabel={t("common:actions.remove")}
      onConfirm={() => runCommand(() => removeDraftMedia(jobId, media.id)).then(onClose)}
      onClose={onClose}
    >
      {media.kind === "photo" && <MediaImage mediaId={media.id} style={styles.photo} />}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, borderRadius: radius.control, overflow: "hidden" },
});
