import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fixedColors, radius } from "../../../../shared/theme";

/** A clear window whose shadow dims the rest of the preview. */
export function Viewfinder(): ReactElement {
  const { width, height } = useWindowDimensions();
  const boxShadow = `0 0 0 ${Math.max(width, height)}px ${fixedColors.cameraOverlay}`;
  return <View style={[styles.window, { boxShadow }]} />;
}

const styles = StyleSheet.create({
  window: {
    position: "absolute",
    top: "31%",
    left: "14%",
    right: "14%",
    height: 72,
    marginTop: -36,
    borderWidth: 3,
    borderRadius: radius.control,
    borderColor: fixedColors.cameraFrame,
    pointerEvents: "none",
  },
});
