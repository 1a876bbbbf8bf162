import { useEffect, useRef, useState } from "react";
import { Animated, Easing, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const ENTRY_OFFSET = 160;
const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: ViewProps;
}

function slideToOrigin(translateY: Animated.Value, animationScale: number): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: SLIDE_DURATION_MS * animationScale,
    easing: Easing.out(Easing.poly(3)),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in on mount, and calls `onClose` when it is dragged down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const animationScale = useReducedMotion() ? 0 : 1;
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET * animationScale));
  const dragStartY = useRef(0);

  useEffect(() => {
    slideToOrigin(translateY, animationScale);
    return () => translateY.stopAnimation();
  }, [translateY, animationScale]);

  return {
    translateY,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        dragStartY.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) =>
        translateY.setValue(Math.max(nativeEvent.pageY - dragStartY.current, 0)),
      onResponderTerminate: () => slideToOrigin(translateY, animationScale),
      onResponderRelease: ({ nativeEvent }) => {
        // `onClose` may ask for confirmation and leave the sheet open.
        slideToOrigin(translateY, animationScale);
        if (nativeEvent.pageY - dragStartY.current > DISMISS_DISTANCE) {
          onClose();
        }
      },
    },
  };
}
