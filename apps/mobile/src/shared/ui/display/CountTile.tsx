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
  onPress?: () => void;
}

/** A summary figure, for use inside `EqualColumns`. */
export function CountTile({
  value,
  label,
  tone = "neutral",
  onPress,
}: CountTileProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const color = tone === "neutral" ? colors.onSurface : tones[tone].text;
  const tileProps = {
    "aria-label": `${value} ${label}`,
    style: [styles.tile, { backgroundColor: tones[tone].tint }],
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
