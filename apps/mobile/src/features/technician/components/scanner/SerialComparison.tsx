import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, LabelledValue } from "../../../../shared/ui";

interface LabelledSerial {
  label: string;
  value: string;
}

interface SerialComparisonProps {
  original: LabelledSerial;
  proposed: LabelledSerial;
  /** The characters of `proposed` to highlight. */
  markedIndexes: number[];
}

export function SerialComparison({
  original,
  proposed,
  markedIndexes,
}: SerialComparisonProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const markStyle = [
    styles.mark,
    { color: tones.warning.text, backgroundColor: tones.warning.tint },
  ];

  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <LabelledValue {...original} variant="mono" tone="neutral" />
      <View accessible>
        <AppText variant="label">{proposed.label}</AppText>
        <AppText variant="mono">
          {[...proposed.value].map((character, index) =>
            markedIndexes.includes(index) ? (
              <Text key={index} style={markStyle}>
                {character}
              </Text>
            ) : (
              character
            ),
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.control },
  mark: { textDecorationLine: "underline" },
});
