import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, sizes, spacing, useAppTheme, type IconName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";

interface ChoiceTileProps {
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
}

/** One option of a single choice. Inside `<Row wrap align="stretch">`, tiles form two columns. */
export function ChoiceTile({ label, icon, selected, onPress }: ChoiceTileProps): ReactElement {
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimary : colors.onSurface;
  const backgroundColor = selected ? colors.primary : colors.surface;
  const borderColor = selected ? colors.primary : colors.outlineVariant;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="calloutStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.banner,
  },
  label: { flex: 1 },
});
