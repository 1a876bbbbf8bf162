import { useEffect, useState, type ReactElement } from "react";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { PRESSED_OPACITY, radius, sizes, spacing, useAppTheme } from "../../theme";
import { TitleBlock } from "../display/TitleBlock";
import { usePressGuard, type PressHandler } from "../primitives/usePressGuard";

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 140;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => ReturnType<PressHandler>;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { handlePress } = usePressGuard(() => onChange(!value));
  const durationMs = useReducedMotion() ? 0 : TOGGLE_DURATION_MS;
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: durationMs,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset, durationMs]);

  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <TitleBlock title={title} subtitle={subtitle} />
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.outlineVariant }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value ? colors.onPrimary : colors.onSurfaceVariant,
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
  track: { width: 46, height: 28, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
