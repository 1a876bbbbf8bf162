import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { HapticFeedback, Haptics } from "./Haptics";

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  playFeedback(feedback) {
    // A device without a vibration motor may reject; the screen shows the same information.
    EFFECTS[feedback]().catch(() => undefined);
  },
};
