import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../shared/format";
import { spacing } from "../../../shared/theme";
import { AppText, Chip, ListRow } from "../../../shared/ui";
import { selectIsOffline } from "../../../store";
import type { RetryState } from "../../../store";

const STATE_TONES = {
  queued: "warning",
  sending: "info",
  failed: "error",
  rejected: "error",
} as const;

interface QueueRowProps {
  title: string;
  subject: string;
  /** Shown until the first failure, and then replaced by the attempt count. */
  detail: string;
  retryState: RetryState;
  isSending?: boolean;
  leading: ReactNode;
  /** Shown once the server has refused the entry. */
  rejectionActions: ReactNode;
}

function getQueueState(isRejected: boolean, hasFailed: boolean): keyof typeof STATE_TONES {
  if (isRejected) {
    return "rejected";
  }
  return hasFailed ? "failed" : "queued";
}

/** An outbox item or a file, with its state and its last error. */
export function QueueRow({
  title,
  subject,
  detail,
  retryState,
  isSending,
  leading,
  rejectionActions,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { formatTime } = useFormatters();
  const { attempts, isRejected, lastError, nextAttemptAtMs } = retryState;
  const isOffline = useAppSelector(selectIsOffline);
  // Waiting for a signal is not a failure.
  const hasFailed = lastError !== null && !(isOffline && lastError.code === "network");
  const queueState = isSending ? "sending" : getQueueState(isRejected, hasFailed);
  const reason = hasFailed ? t(`common:errors.${lastError.code}`) : null;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        subject,
        hasFailed && attempts > 0 ? t("attempts", { count: attempts }) : detail,
      )}
      leading={leading}
      trailing={<Chip label={t(`state.${queueState}`)} tone={STATE_TONES[queueState]} />}
      footer={
        reason !== null && (
          <View style={styles.footer}>
            <AppText variant="secondary" tone={isRejected ? "error" : undefined}>
              {isRejected || nextAttemptAtMs === null
                ? reason
                : t("nextAttempt", { reason, time: formatTime(nextAttemptAtMs) })}
            </AppText>
            {isRejected && rejectionActions}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
