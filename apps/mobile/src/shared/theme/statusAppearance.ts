import type MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { JobStatus } from "@meterway/domain";
import type { Tone } from "./palettes";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const STATUS_APPEARANCE: Record<JobStatus, { tone: Tone; icon: IconName }> = {
  unassigned: { tone: "neutral", icon: "inbox" },
  planned: { tone: "info", icon: "schedule" },
  in_progress: { tone: "warning", icon: "play-arrow" },
  completed: { tone: "success", icon: "check" },
  approved: { tone: "primary", icon: "done-all" },
  failed: { tone: "error", icon: "close" },
  reopened: { tone: "accent", icon: "replay" },
};
