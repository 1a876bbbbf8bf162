import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../../connected/runtime";
import type { IconName, Tone } from "../../../../shared/theme";
import { Chip, Icon } from "../../../../shared/ui";
import { selectJobSyncState } from "../../../../store";
import type { JobSyncState } from "../../../../store";

const SYNC_APPEARANCE: Record<JobSyncState, { tone: Tone; icon: IconName }> = {
  synced: { tone: "neutral", icon: "cloud-done" },
  pending: { tone: "warning", icon: "cloud-upload" },
  failed: { tone: "error", icon: "sync-problem" },
};

interface SyncBadgeProps {
  jobId: string;
  variant?: "icon" | "chip";
}

export function SyncBadge({ jobId, variant = "icon" }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation("myDay");
  const syncState = useAppSelector((state) => selectJobSyncState(state, jobId));
  const { tone, icon } = SYNC_APPEARANCE[syncState];
  const label = t(`syncState.${syncState}`);

  return variant === "icon" ? (
    <Icon name={icon} tone={tone} label={label} />
  ) : (
    <Chip icon={icon} tone={tone} label={label} />
  );
}
