import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { MediaImage } from "./MediaImage";
import { useZoomGesture } from "./useZoomGesture";
import type { ZoomOptions } from "./useZoomGesture";

interface ZoomablePhotoProps extends ZoomOptions {
  mediaId: string;
}

export function ZoomablePhoto({ mediaId, ...zoomOptions }: ZoomablePhotoProps): ReactElement {
  const { gesture, animatedStyle } = useZoomGesture(zoomOptions);
  const size = { width: zoomOptions.width, height: zoomOptions.height };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.page, size]}>
        <Animated.View style={animatedStyle}>
          <MediaImage mediaId={mediaId} variant="viewer" contentFit="contain" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
});
