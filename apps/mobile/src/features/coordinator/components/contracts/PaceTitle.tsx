import type { Contract, ContractPace, PaceStatus } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../../../shared/theme";
import { AppText, Chip, Row } from "../../../../shared/ui";

const PACE_TONES: Record<PaceStatus, Tone> = {
  not_started: "info",
  on_track: "success",
  behind: "warning",
  overdue: "error",
  no_end_date: "neutral",
  complete: "primary",
};

interface PaceTitleProps {
  title: string;
  subtitle: string;
  contractStatus: Contract["status"];
  pace: ContractPace;
}

/** A card's title beside the chip of the contract's pace. */
export function PaceTitle({ title, subtitle, contractStatus, pace }: PaceTitleProps): ReactElement {
  const { t } = useTranslation("contracts");
  return (
    <View>
      <Row>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.chip}>
          {contractStatus === "closed" ? (
            <Chip label={t("closed")} icon="lock-outline" />
          ) : (
            <Chip
              label={t(`pace.${pace.status}`, { count: pace.behindDayCount })}
              tone={PACE_TONES[pace.status]}
            />
          )}
        </View>
      </Row>
      <AppText variant="secondary">{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  chip: { maxWidth: "55%" },
});
