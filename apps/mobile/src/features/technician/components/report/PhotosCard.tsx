import { MAX_PHOTO_COUNT } from "@meterway/domain";
import type { DraftMedia, ReportDraft } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../../shared/navigation";
import { fixedColors, radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Card, Icon, Row, Touchable } from "../../../../shared/ui";
import { useDraftMedia } from "../../hooks/report/useDraftMedia";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { RemoveMediaSheet } from "./RemoveMediaSheet";

const TILE_SIZE = 92;

interface PhotosCardProps {
  draft: ReportDraft;
}

export function PhotosCard({ draft }: PhotosCardProps): ReactElement {
  const { t } = useTranslation("report");
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { media: photos } = useDraftMedia(draft, "photo");
  const [photoToRemove, setPhotoToRemove] = useState<DraftMedia | null>(null);
  const countText = t("mediaCount", { used: photos.length, maximum: MAX_PHOTO_COUNT });

  return (
    <Card title={t("photos.title")} trailing={<AppText variant="secondary">{countText}</AppText>}>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <PhotoThumbnail photos={photos} index={index} size={TILE_SIZE} />
            <Touchable
              aria-label={t("photos.remove", { position: index + 1 })}
              onPress={() => setPhotoToRemove(photo)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color={fixedColors.onCamera} />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Touchable
            aria-label={t("photos.add")}
            onPress={() => navigation.navigate("PhotoCapture", { jobId: draft.jobId })}
            style={[
              styles.addTile,
              photos.length === 0 && styles.wideTile,
              { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Icon name="add-a-photo" size={28} tone="primary" />
            {photos.length === 0 && (
              <AppText variant="bodyStrong" tone="primary">
                {t("photos.add")}
              </AppText>
            )}
          </Touchable>
        )}
      </Row>
      {photos.length >= MAX_PHOTO_COUNT && (
        <AppText variant="secondary">{t("photos.full", { maximum: MAX_PHOTO_COUNT })}</AppText>
      )}
      {photoToRemove && (
        <RemoveMediaSheet
          jobId={draft.jobId}
          media={photoToRemove}
          onClose={() => setPhotoToRemove(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
  wideTile: { flexGrow: 1, gap: spacing.xs },
  removeTarget: {
    position: "absolute",
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.cameraOverlay,
  },
});
