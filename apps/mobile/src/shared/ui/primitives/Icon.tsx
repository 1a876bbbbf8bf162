import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { useAppTheme, type IconName, type Tone } from "../../theme";

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour. Overrides `tone`. */
  color?: string;
  /** Without a label, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, tone, color, label }: IconProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const toneColor = tone ? tones[tone].text : colors.onSurface;
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={color ?? toneColor}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
