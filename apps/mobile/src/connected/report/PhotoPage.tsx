import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../shared/theme";
import { AppText, Icon, Touchable } from "../../shared/ui";
import type { ReportMedia } from "../../store";
import { MediaImage } from "../media/MediaImage";

export const PHOTO_ASPECT_RATIO = 1.62;

interface PhotoPageProps {
  photo: ReportMedia;
  label: string;
  width: number;
  onPress: () => void;
}

export function PhotoPage({ photo, label, width, onPress }: PhotoPageProps): ReactElement {
  const { t } = useTranslation("review");
  const size = { width, height: width / PHOTO_ASPECT_RATIO };

  if (photo.availability === "missing") {
    return (
      <View accessible style={[styles.missing, size]}>
        <Icon name="cloud-upload" size={36} tone="neutral" />
        <AppText variant="bodyStrong" align="center">
          {t("report.photoMissing")}
        </AppText>
        <AppText variant="secondary" align="center">
          {t("report.photoMissingHint")}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <MediaImage variant="page" mediaId={photo.id} style={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  missing: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xxl,
  },
});
