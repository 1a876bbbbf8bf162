import type { Report } from "@meterway/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MediaImage } from "../../../../connected/media/MediaImage";
import { useAppSelector } from "../../../../connected/runtime";
import { radius } from "../../../../shared/theme";
import { IconTile } from "../../../../shared/ui";

const THUMBNAIL_SIZE = 48;

interface ReportThumbnailProps {
  report: Report;
}

export function ReportThumbnail({ report }: ReportThumbnailProps): ReactElement {
  const photoId = useAppSelector(({ tables }) =>
    report.photoIds.find((id) => tables.media.has(id)),
  );
  if (photoId) {
    return <MediaImage mediaId={photoId} style={styles.image} />;
  }
  return report.outcome === "done" ? (
    <IconTile icon="speed" size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon="block" tone="error" size={THUMBNAIL_SIZE} />
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.banner },
});
