import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DISABLED_OPACITY, spacing, type IconName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldBoxStyle } from "./useFieldBoxStyle";

export interface PickerAppearanceProps extends FieldProps {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface PickerFieldProps extends PickerAppearanceProps {
  valueText: string | undefined;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  placeholder,
  icon,
  trailing,
  disabled,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ isFocused: false, hasError: Boolean(frameProps.error) });
  const text = valueText ?? placeholder ?? t("actions.choose");

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[boxStyle, disabled && styles.disabled]}
      >
        {icon && <Icon name={icon} tone="neutral" />}
        <AppText
          variant="input"
          tone={valueText ? undefined : "neutral"}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        {trailing}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, marginVertical: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
