import type { CandidateSlots, SerialCandidate } from "@meterway/domain";
import { useRef } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, Button, Chip, EqualColumns, Row } from "../../../../shared/ui";
import { CandidateRow } from "./CandidateRow";
import { EmptySlot } from "./EmptySlot";

const VISIBLE_ROW_COUNT = 3;
const LIST_HEIGHT = VISIBLE_ROW_COUNT * (sizes.control + spacing.sm) - spacing.sm;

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
  const listRef = useRef<ScrollView>(null);

  const allSlots = expectedSerial === null ? slots.others : [slots.expected, ...slots.others];
  const visibleSlots = allSlots.slice(0, VISIBLE_ROW_COUNT);
  const overflowSlots = allSlots.slice(VISIBLE_ROW_COUNT);
  const hasCandidates = allSlots.some(Boolean);
  const scanningTitle = t(hasCandidates ? "panel.confirm" : "panel.searching");
  // The empty slots after the last candidate are drawn as one box.
  const rowCount = Math.max(visibleSlots.findLastIndex(Boolean) + 1, 1);
  const searchText =
    expectedSerial === null ? t("panel.empty") : t("panel.expecting", { serial: expectedSerial });

  function renderSlot(slot: CandidateSlots["expected"], index: number): ReactElement {
    return (
      <View key={index} style={styles.slot}>
        {slot ? (
          <CandidateRow candidate={slot.candidate} onSelect={onSelect} />
        ) : (
          <EmptySlot text={index === 0 ? searchText : undefined} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.panel, { paddingBottom, backgroundColor: colors.surface }]}>
      <Row>
        <AppText variant="rowTitle" aria-live="polite" style={styles.title}>
          {isPaused ? t("panel.paused") : scanningTitle}
        </AppText>
        {overflowSlots.some(Boolean) && (
          <Chip
            tone="primary"
            icon="expand-more"
            label={t("panel.more")}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        )}
      </Row>
      <ScrollView ref={listRef} style={styles.list} contentContainerStyle={styles.rows}>
        <View style={[styles.list, styles.rows]}>
          {visibleSlots.slice(0, rowCount).map(renderSlot)}
          {rowCount < VISIBLE_ROW_COUNT && <EmptySlot text={t("panel.noOthers")} />}
        </View>
        {overflowSlots.map((slot, index) => renderSlot(slot, VISIBLE_ROW_COUNT + index))}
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
  title: { flex: 1 },
  list: { flexGrow: 0, height: LIST_HEIGHT },
  slot: { height: sizes.control },
  rows: { gap: spacing.sm },
});
