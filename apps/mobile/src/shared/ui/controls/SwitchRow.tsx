import { useEffect, useState, type ReactElement } from "react";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useAppTheme,
} from "../../theme";
import { TitleBlock } from "../display/TitleBlock";
import { usePressGuard, type PressHandler } from "../primitives/usePressGuard";

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 140;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => ReturnType<PressHandler>;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { handlePress } = usePressGuard(() => onChange(!value));
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: TOGGLE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset]);

  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <TitleBlock title={title} subtitle={subtitle} />
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.outlineVariant }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value ? colors.onPrimary : colors.onSolid,
              transform: [{ translateX }],
            },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  track: { width: 46, height: 28, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
