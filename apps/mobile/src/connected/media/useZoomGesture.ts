import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import type { ComposedGesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomOptions {
  width: number;
  height: number;
  /** A change to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, double-tap and pan for a view of `width` by `height`. Offsets are from its centre. */
export function useZoomGesture({
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomOptions): ZoomGesture {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const setClampedOffset = (x: number, y: number): void => {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -overflow * width, overflow * width));
    offsetY.set(clamp(y, -overflow * height, overflow * height));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      // The point between the fingers stays under them.
      setClampedOffset(
        offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
        offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setClampedOffset(offsetX.get() + changeX, offsetY.get() + changeY),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        scale.set(withTiming(DOUBLE_TAP_SCALE));
        offsetX.set(withTiming((x - width / 2) * (1 - DOUBLE_TAP_SCALE)));
        offsetY.set(withTiming((y - height / 2) * (1 - DOUBLE_TAP_SCALE)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), animatedStyle };
}
