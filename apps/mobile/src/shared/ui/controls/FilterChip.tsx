import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useAppTheme, type IconName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { PillTarget } from "./PillTarget";

export const FILTER_CHIP_HEIGHT = 36;

interface FilterChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows only `icon`; `label` remains the accessible name. */
  iconOnly?: boolean;
  /** Adds the arrow of a chip that opens a sheet. */
  dropdown?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
}

export function FilterChip({
  label,
  onPress,
  selected = false,
  icon,
  iconOnly,
  dropdown,
  disabled,
  "aria-label": ariaLabel = label,
}: FilterChipProps): ReactElement {
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimary : colors.onSurface;
  const backgroundColor = selected ? colors.primary : colors.surface;
  const borderColor = selected ? colors.primary : colors.outlineVariant;

  return (
    <PillTarget
      aria-label={ariaLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
    >
      <View style={[styles.chip, iconOnly && styles.iconOnly, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} color={color} />}
        {!iconOnly && (
          <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        {dropdown && <Icon name="expand-more" color={color} />}
      </View>
    </PillTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: FILTER_CHIP_HEIGHT,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  iconOnly: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
