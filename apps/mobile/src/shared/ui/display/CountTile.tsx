import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme, type Tone } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";

interface CountTileProps {
  /** Already formatted. */
  value: string;
  label: string;
  tone?: Tone;
  /** For a tile that filters a list. */
  selected?: boolean;
  onPress?: () => void;
}

/** A summary figure, for use inside `EqualColumns`. */
export function CountTile({
  value,
  label,
  tone = "neutral",
  selected,
  onPress,
}: CountTileProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const toneColor = tone === "neutral" ? colors.onSurface : tones[tone].text;
  const color = selected ? colors.onPrimary : toneColor;
  const tileProps = {
    "aria-label": `${value} ${label}`,
    "aria-selected": selected,
    style: [styles.tile, { backgroundColor: selected ? colors.primary : tones[tone].tint }],
  };
  const content = (
    <>
      <AppText variant="count" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
  },
});
