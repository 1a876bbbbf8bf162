import type { LookAlike, SerialCandidate } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { AppText, ConfirmSheet, LabelledValue } from "../../../../shared/ui";

interface LookAlikeSheetProps extends Pick<SerialCandidate, "serial" | "match"> {
  lookAlike: LookAlike;
  onConfirm: (serial: string) => void;
  onClose: () => void;
}

export function LookAlikeSheet({
  serial,
  match,
  lookAlike,
  onConfirm,
  onClose,
}: LookAlikeSheetProps): ReactElement {
  const { t } = useTranslation("scanner");
  const { colors, tones } = useAppTheme();
  const differenceStyle = [
    styles.difference,
    { color: tones.warning.text, backgroundColor: tones.warning.tint },
  ];

  return (
    <ConfirmSheet
      visible
      title={t("lookAlike.title")}
      message={t(
        lookAlike.differingIndexes.length > 0 ? "lookAlike.characters" : "lookAlike.hyphens",
      )}
      confirmLabel={t("lookAlike.confirm", { serial })}
      cancelLabel={t("scanAgain")}
      onConfirm={() => onConfirm(serial)}
      onClose={onClose}
    >
      <View style={[styles.comparison, { backgroundColor: colors.surfaceVariant }]}>
        <LabelledValue
          label={t("lookAlike.asRead")}
          value={lookAlike.textAsRead}
          variant="mono"
          tone="neutral"
        />
        <View accessible>
          <AppText variant="label">{t(`lookAlike.${match ?? "suggested"}`)}</AppText>
          <AppText variant="mono">
            {[...serial].map((character, index) =>
              lookAlike.differingIndexes.includes(index) ? (
                <Text key={index} style={differenceStyle}>
                  {character}
                </Text>
              ) : (
                character
              ),
            )}
          </AppText>
        </View>
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.control },
  difference: { textDecorationLine: "underline" },
});
