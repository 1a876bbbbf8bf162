export type HapticFeedback = "tick" | "success" | "warning";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
