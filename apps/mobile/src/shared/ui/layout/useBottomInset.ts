import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasTabBar } from "./useHasTabBar";
import { useKeyboardVisible } from "./useKeyboardVisible";

/** Returns the bottom safe area inset, or 0 when the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useHasTabBar();
  const isKeyboardVisible = useKeyboardVisible();
  return hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
}
