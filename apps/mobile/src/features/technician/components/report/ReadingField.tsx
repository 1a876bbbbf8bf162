import { MAX_LABEL_LENGTH } from "@meterway/domain";
import type { DraftReading } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../../shared/theme";
import { AppText, Icon, TextField, Touchable } from "../../../../shared/ui";
import type { FieldBinding } from "../../hooks/report/useReportFields";

/** A replacement has a removed and an installed meter; any other job has the current one. */
export type MeterRole = "current" | "removed" | "installed";

interface ReadingFieldProps {
  meterRole: MeterRole;
  row: DraftReading;
  binding: FieldBinding;
  onChangeText: (valueText: string) => void;
  onEndEditing: () => void;
  onEditRegister: () => void;
  /** Absent on the last row, whose return key closes the keyboard. */
  onNext?: () => void;
}

export function ReadingField({
  meterRole,
  row,
  binding,
  onChangeText,
  onEndEditing,
  onEditRegister,
  onNext,
}: ReadingFieldProps): ReactElement {
  const { t } = useTranslation(["report", "common"]);
  const register = row.register || t("common:register.unnamed");

  return (
    <TextField
      {...binding}
      hideLabel
      label={t(`meters.${meterRole}.reading`, { register })}
      value={row.valueText}
      inputMode="decimal"
      returnKeyType={onNext ? "next" : "done"}
      submitBehavior={onNext ? "submit" : "blurAndSubmit"}
      inputAccessoryViewButtonLabel={t(onNext ? "readings.next" : "common:actions.done")}
      autoComplete="off"
      maxLength={MAX_LABEL_LENGTH}
      textVariant="monoLarge"
      textAlign="right"
      onChangeText={onChangeText}
      onEndEditing={onEndEditing}
      onSubmitEditing={onNext}
      leading={
        <Touchable
          aria-label={t("register.editNamed", { register })}
          onPress={onEditRegister}
          style={styles.register}
        >
          <AppText variant="label" numberOfLines={2} style={styles.registerName}>
            {register}
          </AppText>
          <Icon name="edit" size={14} tone="neutral" />
        </Touchable>
      }
      trailing={
        row.unit !== "" && (
          <AppText variant="secondary" numberOfLines={1} style={styles.unit}>
            {row.unit}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  register: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: "38%",
    minHeight: sizes.touchTarget,
  },
  registerName: { flexShrink: 1 },
  unit: { maxWidth: "18%" },
});
