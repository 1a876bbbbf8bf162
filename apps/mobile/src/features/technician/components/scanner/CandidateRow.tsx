import type { SerialCandidate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Chip, Icon, Touchable } from "../../../../shared/ui";

const MARKS = {
  expected: { tone: "success", icon: "verified" },
  known: { tone: "info", icon: "event" },
  lookAlike: { tone: "warning", icon: "help-outline" },
} as const;

interface CandidateRowProps {
  candidate: SerialCandidate;
  onSelect: (candidate: SerialCandidate) => void;
}

export function CandidateRow({ candidate, onSelect }: CandidateRowProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { colors } = useAppTheme();
  const mark = candidate.lookAlike ? "lookAlike" : candidate.match;
  const colorStyle = candidate.match
    ? { backgroundColor: colors.surface, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };
  return (
    <Touchable
      aria-label={joinDetails(candidate.serial, mark && t(`marks.${mark}`))}
      onPress={() => onSelect(candidate)}
      style={[styles.row, colorStyle]}
    >
      <AppText variant="monoSmall" numberOfLines={1} adjustsFontSizeToFit style={styles.serial}>
        {candidate.serial}
      </AppText>
      {mark ? <Chip label={t(`marks.${mark}`)} {...MARKS[mark]} /> : <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  serial: { flex: 1 },
});
