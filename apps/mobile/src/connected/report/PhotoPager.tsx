import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../shared/navigation";
import { radius, spacing, useAppTheme } from "../../shared/theme";
import { Chip } from "../../shared/ui";
import type { ReportMedia } from "../../store";
import { PHOTO_ASPECT_RATIO, PhotoPage } from "./PhotoPage";

interface PhotoPagerProps {
  photos: ReportMedia[];
}

export function PhotoPager({ photos }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation("review");
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  function openPhoto(photoId: string): void {
    const mediaIds = photos
      .filter(({ availability }) => availability !== "missing")
      .map(({ id }) => id);
    navigation.navigate("PhotoViewer", { mediaIds, initialIndex: mediaIds.indexOf(photoId) });
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(pageWidth > 0 ? Math.round(nativeEvent.contentOffset.x / pageWidth) : 0)
        }
      >
        {photos.map((photo, index) => (
          <PhotoPage
            key={photo.id}
            photo={photo}
            label={t("report.openPhoto", { position: index + 1, total: photos.length })}
            width={pageWidth}
            onPress={() => openPhoto(photo.id)}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Chip label={`${pageIndex + 1} / ${photos.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.card, overflow: "hidden" },
  counter: { position: "absolute", right: spacing.md, bottom: spacing.md, pointerEvents: "none" },
});
