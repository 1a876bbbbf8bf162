import type { CandidateSlots, SerialCandidate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Button, EqualColumns } from "../../../../shared/ui";
import { CandidateRow } from "./CandidateRow";

/** The partly visible row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 2.4;

interface CandidatePanelProps {
  slots: CandidateSlots;
  expectedSerial: string | null;
  isPaused: boolean;
  onSelect: (candidate: SerialCandidate) => void;
  onResume: () => void;
  onType: () => void;
}

/** Its height is fixed, so that no candidate moves when another appears. */
export function CandidatePanel({
  slots,
  expectedSerial,
  isPaused,
  onSelect,
  onResume,
  onType,
}: CandidatePanelProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { colors } = useAppTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.xl);
  const hasCandidates = [slots.expected, ...slots.others].some(Boolean);
  const scanningTitle = t(hasCandidates ? "panel.confirm" : "panel.searching");
  const placeholders = expectedSerial
    ? [t("panel.noOthers")]
    : [t("panel.empty"), t("panel.noOthers")];

  return (
    <View style={[styles.panel, { paddingBottom, backgroundColor: colors.surface }]}>
      <AppText variant="rowTitle" aria-live="polite">
        {isPaused ? t("panel.paused") : scanningTitle}
      </AppText>
      <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
        {expectedSerial !== null && (
          <CandidateRow
            candidate={slots.expected?.candidate}
            placeholder={t("panel.expecting", { serial: expectedSerial })}
            onSelect={onSelect}
          />
        )}
        {slots.others.map((slot, index) => (
          <CandidateRow
            key={index}
            candidate={slot?.candidate}
            placeholder={placeholders[index]}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      <EqualColumns>
        <Button variant="tonal" icon="keyboard" label={t("panel.type")} onPress={onType} />
        {isPaused && <Button icon="play-arrow" label={t("panel.resume")} onPress={onResume} />}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  list: { flexGrow: 0, height: VISIBLE_ROW_COUNT * (sizes.control + spacing.sm) },
  rows: { gap: spacing.sm },
});
