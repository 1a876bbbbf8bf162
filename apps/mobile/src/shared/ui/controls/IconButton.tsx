import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, radius, sizes, useAppTheme, type IconName } from "../../theme";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { usePressGuard, type PressHandler } from "../primitives/usePressGuard";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  /** `neutral` is for cards, `surface` for the screen background, `overlay` for cameras and photos. */
  variant?: "primary" | "tonal" | "neutral" | "surface" | "plain" | "overlay";
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "neutral",
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { handlePress } = usePressGuard(onPress);
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    neutral: { backgroundColor: colors.surfaceVariant, color: colors.onSurfaceVariant },
    surface: { backgroundColor: colors.surface, color: colors.onSurface },
    plain: { backgroundColor: "transparent", color: colors.onSurfaceVariant },
    overlay: { backgroundColor: colors.cameraOverlay, color: colors.onCamera },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, disabled && styles.disabled, { backgroundColor }, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
