import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver read `message`, because iOS ignores `aria-live`. */
export function announceOnIos(message: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      announceOnIos(message);
    }
  }, [message]);
}
