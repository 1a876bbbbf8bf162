import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, radius, sizes, spacing, useAppTheme, type IconName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { usePressGuard, type PressHandler } from "../primitives/usePressGuard";

export type ButtonVariant = "primary" | "tonal" | "danger" | "dangerTonal" | "text";

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export type Action = Pick<ButtonProps, "label" | "onPress" | "icon">;

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  "aria-label": ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { isPending, handlePress } = usePressGuard(onPress);
  const isBusy = loading || isPending;
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    danger: { backgroundColor: colors.error, color: colors.onError },
    dangerTonal: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
    text: { backgroundColor: "transparent", color: colors.primary },
  }[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        variant === "text" && styles.textButton,
        disabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
