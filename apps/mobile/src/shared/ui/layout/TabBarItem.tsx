import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing, useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";
import { TabBarLabel } from "./TabBarLabel";

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  label: string;
  renderIcon: BottomTabNavigationOptions["tabBarIcon"];
  badge: BottomTabNavigationOptions["tabBarBadge"];
  selected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  renderIcon,
  badge,
  selected,
  onPress,
}: TabBarItemProps): ReactElement {
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityHint={badge ? String(badge) : undefined}
      onPress={onPress}
      style={[styles.item, selected && { backgroundColor: colors.primaryContainer }]}
    >
      {renderIcon?.({ focused: selected, color, size: 23 })}
      <TabBarLabel color={color}>{label}</TabBarLabel>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.error }]}>
          <AppText variant="caption" color={colors.onError} allowFontScaling={false}>
            {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The width follows the label, so that long labels keep a gap.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: 53,
    paddingHorizontal: spacing.xs,
    borderRadius: 20,
  },
  badge: {
    position: "absolute",
    top: 3,
    left: "53%",
    alignItems: "center",
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: radius.pill,
  },
});
