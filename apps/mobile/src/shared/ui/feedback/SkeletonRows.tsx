import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../theme";
import { Tile } from "../display/Tile";
import { Row } from "../primitives/Row";

interface SkeletonRowsProps {
  rowCount?: number;
}

export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lineStyle = { backgroundColor: colors.outlineVariant };

  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t("states.loading")}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row
          key={index}
          gap={spacing.md}
          style={[
            styles.row,
            { backgroundColor: colors.surface, opacity: 1 - index / (rowCount + 1) },
          ]}
        >
          <Tile color={colors.surfaceVariant} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, lineStyle]} />
            <View style={[styles.subtitleLine, lineStyle]} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: "60%", height: 12, borderRadius: radius.pill },
  subtitleLine: { width: "35%", height: 8, borderRadius: radius.pill },
});
