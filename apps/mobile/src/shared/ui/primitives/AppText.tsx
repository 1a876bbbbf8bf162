import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { typography, useAppTheme, type TextVariant, type Tone } from "../../theme";

const DEFAULT_TONES: Partial<Record<TextVariant, Tone>> = {
  secondary: "neutral",
  label: "neutral",
  eyebrow: "primary",
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the muted text colour. */
  tone?: Tone;
  /** A theme colour. Overrides `tone`. */
  color?: string;
  align?: "left" | "center" | "right";
  /** `Text`, unlike `View`, does not map this to `accessibilityLiveRegion` itself. */
  "aria-live"?: "polite";
}

export function AppText({
  variant = "body",
  tone = DEFAULT_TONES[variant],
  color,
  align,
  "aria-live": liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const toneColor = tone ? tones[tone].text : colors.onSurface;
  return (
    <Text
      {...textProps}
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: color ?? toneColor, textAlign: align }, style]}
    />
  );
}
