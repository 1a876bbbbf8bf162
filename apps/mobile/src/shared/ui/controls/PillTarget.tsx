import type { ReactElement } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY, sizes } from "../../theme";

interface PillTargetProps extends Omit<ViewProps, "style"> {
  onPress: () => void;
  disabled?: boolean;
}

/** Extends a chip, which is drawn smaller, to the minimum touch target. */
export function PillTarget({
  role = "button",
  onPress,
  disabled,
  ...viewProps
}: PillTargetProps): ReactElement {
  return (
    <Pressable
      {...viewProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
