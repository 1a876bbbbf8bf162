import { Image } from "expo-image";
import type { ImageContentFit } from "expo-image";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import type { AuthorizedSource } from "../../shared/api";
import { spacing, useAppTheme } from "../../shared/theme";
import { AppText, Icon } from "../../shared/ui";
import { selectIsOffline } from "../../store";
import { useAppSelector, useMediaSource } from "../runtime";

interface MediaImageProps {
  mediaId: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** A `tile` is too small to explain a failure in words. `viewer` is for a black background. */
  variant?: "tile" | "page" | "viewer";
}

interface LoadResult {
  source: AuthorizedSource;
  status: "loaded" | "failed";
}

/** A photo from this phone or from the server. */
export function MediaImage({
  mediaId,
  style,
  contentFit = "cover",
  variant = "tile",
}: MediaImageProps): ReactElement {
  const { t } = useTranslation("media");
  const { colors } = useAppTheme();
  const source = useMediaSource(mediaId);
  const isOffline = useAppSelector(selectIsOffline);
  const [result, setResult] = useState<LoadResult>();
  const status = result?.source === source ? result.status : "loading";
  const isViewer = variant === "viewer";
  const color = isViewer ? colors.onCamera : colors.onSurfaceVariant;
  const failureText = t(isOffline ? "photo.offline" : "photo.unavailable");

  return (
    <View style={[styles.frame, !isViewer && { backgroundColor: colors.surfaceVariant }, style]}>
      {status === "loading" && <ActivityIndicator aria-hidden color={color} />}
      {status === "failed" && (
        <View accessible role="img" aria-label={failureText} style={styles.failure}>
          <Icon name={isOffline ? "cloud-off" : "image-not-supported"} size={24} color={color} />
          {variant !== "tile" && (
            <AppText color={color} align="center">
              {failureText}
            </AppText>
          )}
        </View>
      )}
      {source && status !== "failed" && (
        <Image
          // The access token in the headers changes; the photo never does.
          source={{ ...source, cacheKey: mediaId }}
          recyclingKey={mediaId}
          contentFit={contentFit}
          onLoad={() => setResult({ source, status: "loaded" })}
          onError={() => setResult({ source, status: "failed" })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  failure: { alignItems: "center", gap: spacing.sm, maxWidth: 260 },
});
