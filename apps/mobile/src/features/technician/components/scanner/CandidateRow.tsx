import type { SerialCandidate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Chip, Icon, Touchable } from "../../../../shared/ui";

const MARKS = {
  expected: { tone: "success", icon: "verified" },
  known: { tone: "info", icon: "event" },
  lookAlike: { tone: "warning", icon: "help-outline" },
} as const;

interface CandidateRowProps {
  /** Without one, the row keeps its space, so that the other rows stay where they are. */
  candidate: SerialCandidate | undefined;
  placeholder?: string;
  onSelect: (candidate: SerialCandidate) => void;
}

export function CandidateRow({
  candidate,
  placeholder,
  onSelect,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { colors } = useAppTheme();

  if (!candidate) {
    return (
      <View
        style={[
          styles.row,
          styles.empty,
          { borderColor: placeholder ? colors.outlineVariant : "transparent" },
        ]}
      >
        <AppText tone="neutral" numberOfLines={1}>
          {placeholder}
        </AppText>
      </View>
    );
  }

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
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  empty: { borderStyle: "dashed" },
  serial: { flex: 1 },
});
