import { useEffect, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";

export const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the input's `autoFocus` prop. Android focuses after a delay instead: `autoFocus` requests
 * the keyboard before a sheet's window has the focus, and the system ignores that request.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDelayed = isEnabled && Platform.OS === "android";

  useEffect(() => {
    if (!isDelayed) {
      return;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
