import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenPropsOf } from "../../shared/navigation";
import { fixedColors, radius, spacing } from "../../shared/theme";
import { AppText, IconButton, Row } from "../../shared/ui";
import { ZoomablePhoto } from "./ZoomablePhoto";

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenPropsOf<"PhotoViewer">): ReactElement {
  const { mediaIds, initialIndex } = route.params;
  const { t } = useTranslation(["media", "common"]);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(index: number): void {
    setIsZoomed(false);
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        bounces={false}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        data={mediaIds}
        keyExtractor={(mediaId) => mediaId}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <ZoomablePhoto
            mediaId={item}
            width={width}
            height={height}
            isZoomed={isZoomed && index === currentIndex}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t("common:actions.close")}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.counter}>
          <AppText variant="bodyStrong" color={fixedColors.onCamera} aria-live="polite">
            {t("photo.counter", { photoNumber: currentIndex + 1, photoCount: mediaIds.length })}
          </AppText>
        </View>
      </Row>
      {mediaIds.length > 1 && (
        <Row justify="space-between" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            variant="overlay"
            label={t("photo.previous")}
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <IconButton
            icon="chevron-right"
            variant="overlay"
            label={t("photo.next")}
            disabled={currentIndex === mediaIds.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.camera },
  bar: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  counter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.cameraOverlay,
  },
});
