import { useWindowDimensions } from "react-native";

const MAX_SHORT_WINDOW_HEIGHT = 700;

/** Whether decoration must shrink to keep a screen's action in view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
