import type { DraftMedia } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MediaImage } from "../../../../connected/media/MediaImage";
import { useAppNavigation } from "../../../../shared/navigation";
import { radius } from "../../../../shared/theme";
import { Touchable } from "../../../../shared/ui";

interface PhotoThumbnailProps {
  photos: DraftMedia[];
  index: number;
  size: number;
}

/** Shows `photos[index]`, if it exists, and opens the viewer there. */
export function PhotoThumbnail({ photos, index, size }: PhotoThumbnailProps): ReactElement | null {
  const { t } = useTranslation("report");
  const navigation = useAppNavigation();
  const mediaIds = photos.map(({ id }) => id);
  const mediaId = mediaIds[index];
  if (!mediaId) {
    return null;
  }

  return (
    <Touchable
      aria-label={t("photos.view", { position: index + 1 })}
      onPress={() => navigation.navigate("PhotoViewer", { mediaIds, initialIndex: index })}
      style={styles.thumbnail}
    >
      <MediaImage mediaId={mediaId} style={{ width: size, height: size }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: "flex-start", borderRadius: radius.tile, overflow: "hidden" },
});
